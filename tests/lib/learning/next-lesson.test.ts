import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  findLessonAfter,
  findLessonToContinue,
} from "@/lib/learning/next-lesson";
import {
  createLessonFixture,
  createProgress,
  LESSONS,
} from "@/tests/support/lesson-fixtures";

function findIdToContinue(completedIds) {
  return findLessonToContinue(LESSONS, createProgress(completedIds))?.id;
}

describe("findLessonToContinue", () => {
  test("starts at the first lesson", () => {
    expect(findIdToContinue([])).toBe("helmets");
  });

  test("follows the most recent completion", () => {
    expect(findIdToContinue(["lanes", "helmets"])).toBe("lights");
  });

  test("returns to a skipped lesson before leaving its topic", () => {
    expect(findIdToContinue(["lights"])).toBe("helmets");
  });

  test("moves to the next topic after a complete one", () => {
    expect(findIdToContinue(["lights", "helmets"])).toBe("lanes");
  });

  test("wraps from the last topic to the first", () => {
    expect(findIdToContinue(["lanes", "signals"])).toBe("helmets");
  });

  test("ignores the completion of an archived lesson", () => {
    expect(findIdToContinue(["lanes", "archived"])).toBe("signals");
  });

  test("visits each incomplete lesson once, whatever was completed before", () => {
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
  test("never returns the current lesson", () => {
    const [lesson] = LESSONS;

    expect(findLessonAfter(lesson, [lesson], new Map())).toBeUndefined();
  });

  test("leads a rider with no progress on from a topic's last lesson", () => {
    expect(findLessonAfter(LESSONS[1], LESSONS, new Map()).id).toBe("lanes");
  });

  test("stays in the topic of a lesson that has been archived", () => {
    const archived = createLessonFixture("Trams", { topic_id: "roads" });
    const progress = createProgress(["trams"]);

    expect(findLessonAfter(archived, LESSONS, progress).id).toBe("lanes");
  });
});
