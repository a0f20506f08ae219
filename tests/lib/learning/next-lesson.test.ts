import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  findLessonAfter,
  findLessonToContinue,
} from "@/lib/learning/next-lesson";

import {
  createLessonFixture,
  createProgress,
  LESSONS,
} from "../../support/lesson-fixtures";

function findIdToContinue(completedIds) {
  return findLessonToContinue(LESSONS, createProgress(completedIds))?.id;
}

describe("findLessonToContinue", () => {
  it("starts at the first lesson", () => {
    expect(findIdToContinue([])).toBe("helmets");
  });

  it("follows the most recent completion", () => {
    expect(findIdToContinue(["lanes", "helmets"])).toBe("lights");
  });

  it("returns to a skipped lesson before leaving its topic", () => {
    expect(findIdToContinue(["lights"])).toBe("helmets");
  });

  it("moves to the next topic after a complete one", () => {
    expect(findIdToContinue(["lights", "helmets"])).toBe("lanes");
  });

  it("wraps from the last topic to the first", () => {
    expect(findIdToContinue(["lanes", "signals"])).toBe("helmets");
  });

  it("ignores the completion of an archived lesson", () => {
    expect(findIdToContinue(["lanes", "archived"])).toBe("signals");
  });

  it("visits each incomplete lesson once, whatever was completed before", () => {
    const allIds = LESSONS.map(({ id }) => id);

    fc.assert(
      fc.property(fc.shuffledSubarray(allIds), (initialIds) => {
        const completedIds = [...initialIds];
        while (completedIds.length < allIds.length) {
          completedIds.push(findIdToContinue(completedIds));
        }
        expect(new Set(completedIds)).toEqual(new Set(allIds));
        expect(findIdToContinue(completedIds)).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});

describe("findLessonAfter", () => {
  it("never returns the current lesson", () => {
    const [lesson] = LESSONS;

    expect(findLessonAfter(lesson, [lesson], new Map())).toBeUndefined();
  });

  it("leads a rider with no progress on from a topic's last lesson", () => {
    expect(findLessonAfter(LESSONS[1], LESSONS, new Map()).id).toBe("lanes");
  });

  it("stays in the topic of a lesson that has been archived", () => {
    const archived = createLessonFixture("Trams", { topic_id: "roads" });
    const progress = createProgress(["trams"]);

    expect(findLessonAfter(archived, LESSONS, progress).id).toBe("lanes");
  });
});
