/** Returns questions "Question 1" and so on, whose second option, "Right", is correct. */
export function createQuestions(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    prompt: `Question ${index + 1}`,
    options: ["Wrong", "Right", "Neither"],
    correct_index: 1,
    explanation: `Explanation ${index + 1}`,
    image_url: null,
    image_alt: null,
    ...overrides,
  }));
}

export function createCardFixture(text, overrides = {}) {
  return {
    text,
    heading: null,
    kind: null,
    image_url: null,
    image_alt: null,
    ...overrides,
  };
}

export function createLessonFixture(title, overrides = {}) {
  return {
    id: title.toLowerCase(),
    topic_id: "gear",
    title,
    order: 1,
    cards: [createCardFixture(`All about ${title}.`)],
    questions: createQuestions(5),
    rules: null,
    facts_date: null,
    route_features: [],
    updated_at: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export function createTopicFixture(title) {
  return { id: title.toLowerCase(), title, order: 1, image_url: null };
}

export const TOPICS = ["Gear", "Roads"].map(createTopicFixture);

export const LESSONS = [
  createLessonFixture("Helmets"),
  createLessonFixture("Lights"),
  createLessonFixture("Lanes", { topic_id: "roads" }),
  createLessonFixture("Signals", { topic_id: "roads" }),
];

/** Returns progress by lesson id, with `lessonIds` completed in that order. */
export function createProgress(lessonIds) {
  return new Map(
    lessonIds.map((lesson_id, index) => [
      lesson_id,
      {
        lesson_id,
        completed_at: new Date(Date.UTC(2020, 0, index + 1)).toISOString(),
        best_score: 100,
      },
    ]),
  );
}
