import { describe, expect, test } from "vitest";

import { buildTopicOutline } from "@/lib/learning/topic-outline";
import {
  createCardFixture,
  createLessonFixture,
  createProgress,
  LESSONS,
  TOPICS,
} from "@/tests/support/lesson-fixtures";

function buildGearOutline(completedIds, lessons = LESSONS) {
  return buildTopicOutline(TOPICS[0], lessons, createProgress(completedIds));
}

describe("buildTopicOutline", () => {
  test.each([
    [[], "2 lessons · 2 min"],
    [["lights", "lanes", "archived"], "1 of 2 done"],
    [["lights", "helmets"], "All 2 lessons done"],
  ])("describes the completion of %j as %j", (completedIds, expected) => {
    expect(buildGearOutline(completedIds).statusText).toBe(expected);
  });

  test("estimates a longer time for a longer lesson", () => {
    const cards = [createCardFixture("word ".repeat(600))];
    const lessons = [createLessonFixture("Locks", { cards })];

    expect(buildGearOutline([], lessons).statusText).toBe("1 lesson · 4 min");
  });

  test("does not count an empty topic as complete", () => {
    expect(buildGearOutline([], []).progress.isComplete).toBe(false);
  });

  test("is no longer complete once a lesson is added", () => {
    const lessons = [...LESSONS, createLessonFixture("Locks")];

    const { progress } = buildGearOutline(["helmets", "lights"], lessons);

    expect(progress.isComplete).toBe(false);
  });
});
