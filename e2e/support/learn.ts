import { expect } from "@playwright/test";

import { pressButton } from "./preview";
import { API_URL } from "./servers";

/** Returns the server's lessons in reading order. */
export async function listLessons(page) {
  const response = await page.request.get(`${API_URL}/lessons`);
  return (await response.json()).lessons;
}

export async function fetchLesson(page, lessonId) {
  return (await listLessons(page)).find(({ id }) => id === lessonId);
}

/** Returns the row of a topic or lesson. Its accessible name is "<title>, <status>". */
export function getCourseRow(page, title) {
  return page
    .getByRole("button")
    .and(page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`));
}

/** Presses Next from the first card to the last, and starts the quiz. */
export async function readCards(page, lesson) {
  await expect(
    page.getByRole("heading", { name: lesson.title, exact: true }),
  ).toBeVisible();
  for (let index = 1; index < lesson.cards.length; index++) {
    await pressButton(page, "Next");
  }
  await pressButton(page, "Start the quiz");
}

export async function selectAnswer(page, question, { isCorrect }) {
  const { options, correct_index } = question;
  const index = isCorrect
    ? correct_index
    : (correct_index + 1) % options.length;
  await page.getByRole("radio", { name: options[index], exact: true }).click();
}

/** Answers the first `correctCount` questions correctly and the others incorrectly, and opens the result. */
export async function answerQuiz(
  page,
  { questions },
  correctCount = questions.length,
) {
  for (const [index, question] of questions.entries()) {
    const isLast = index === questions.length - 1;
    await selectAnswer(page, question, { isCorrect: index < correctCount });
    await pressButton(page, "Check answer");
    await pressButton(page, isLast ? "See your result" : "Next question");
  }
}

/** Takes the open lesson from its first card to its result. */
export async function takeLesson(page, lesson, correctCount = undefined) {
  await readCards(page, lesson);
  await answerQuiz(page, lesson, correctCount);
}
