import { describe, expect, test } from "vitest";

import { COURSE_SOURCE } from "@/lib/learning/course";
import {
  createCardFixture,
  createLessonFixture,
  createQuestions,
  LESSONS,
  TOPICS,
} from "@/tests/support/lesson-fixtures";

const [HELMETS, LIGHTS, LANES] = LESSONS;
const CACHED_COURSE = { topics: TOPICS, lessons: [HELMETS, LIGHTS], cursor: 7 };

/** Refreshes CACHED_COURSE from a server that holds `current`, of which `changed` are newer than its cursor. */
function refreshCourse({ current, changed }) {
  const api = {
    listTopics: async () => TOPICS,
    listLessons: async (since) => ({
      lessons:
        since === CACHED_COURSE.cursor ? changed : structuredClone(current),
      all_lesson_ids: current.map(({ id }) => id),
      cursor: 9,
    }),
  };
  return COURSE_SOURCE.downloadContent(api, CACHED_COURSE);
}

describe("refreshing the course", () => {
  test("keeps the cached copy of an unchanged lesson", async () => {
    const course = await refreshCourse({
      current: [HELMETS, LIGHTS],
      changed: [],
    });

    expect(course.lessons[0]).toBe(HELMETS);
  });

  test("replaces an edited lesson", async () => {
    const edited = { ...LIGHTS, title: "Night riding" };

    const course = await refreshCourse({
      current: [HELMETS, edited],
      changed: [edited],
    });

    expect(course.lessons).toEqual([HELMETS, edited]);
  });

  test("inserts a new lesson in the server's order", async () => {
    const current = [HELMETS, LANES, LIGHTS];

    const course = await refreshCourse({ current, changed: [LANES] });

    expect(course).toEqual({ topics: TOPICS, lessons: current, cursor: 9 });
  });

  test("drops an archived lesson", async () => {
    const course = await refreshCourse({ current: [LIGHTS], changed: [] });

    expect(course.lessons).toEqual([LIGHTS]);
  });

  test("downloads everything if the cursor skips a lesson that is not cached", async () => {
    const course = await refreshCourse({
      current: [HELMETS, LANES],
      changed: [],
    });

    expect(course.lessons).toEqual([HELMETS, LANES]);
  });
});

describe("the course's images", () => {
  test("include those of topics, cards and questions", () => {
    const topic = { ...TOPICS[0], image_url: "/images/topic.svg" };
    const lesson = createLessonFixture("Locks", {
      cards: [createCardFixture("Text", { image_url: "/images/card.png" })],
      questions: createQuestions(1, { image_url: "/images/question.jpg" }),
    });

    const urls = COURSE_SOURCE.listImageUrls({
      topics: [topic],
      lessons: [lesson],
    });

    expect(urls).toEqual([
      "/images/topic.svg",
      "/images/card.png",
      "/images/question.jpg",
    ]);
  });
});
