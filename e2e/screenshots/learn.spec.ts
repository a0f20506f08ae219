import {
  createLessonFixture,
  createQuestions,
  TOPICS,
} from "@/tests/support/lesson-fixtures";

import { callApi, createRider, launchSignedIn } from "../support/account";
import {
  answerQuiz,
  fetchLesson,
  getCourseRow,
  listLessons,
  readCards,
  selectAnswer,
  takeLesson,
} from "../support/learn";
import {
  captureScreen,
  pressButton,
  setPreviewControl,
} from "../support/preview";
import { API_URL } from "../support/servers";
import { expect, test } from "../support/test";

const LESSONS_URL = `${API_URL}/lessons?*`;

async function launchWithProgress(page, completedLessons) {
  const rider = await createRider(page);
  for (const { id } of completedLessons) {
    await callApi(page, rider, `PUT /progress/${id}`, {
      completed_at: "2026-01-05T00:00:00.000Z",
      best_score: 100,
    });
  }
  await launchSignedIn(page, { rider, url: "/learn" });
  await expect(page.getByText(/of \d+ lessons done/)).toBeVisible();
}

async function setStorageFull(page, isFull) {
  await page.evaluate((shouldFail) => {
    window.originalSetItem ??= Storage.prototype.setItem;
    Storage.prototype.setItem = shouldFail
      ? () => {
          throw new DOMException("Storage is full", "QuotaExceededError");
        }
      : window.originalSetItem;
  }, isFull);
}

test("a rider's lessons", async ({ page }) => {
  const lessons = await listLessons(page);
  await launchWithProgress(page, lessons.slice(0, 6));
  await captureScreen(page, "learn-topics");

  await getCourseRow(page, lessons[6].title).click();
  await takeLesson(page, lessons[6], 3);
  await captureScreen(page, "learn-result-failed");

  await pressButton(page, "Try again");
  await setPreviewControl(page, "Network", "Offline");
  await setStorageFull(page, true);
  await answerQuiz(page, lessons[6], 4);
  await captureScreen(page, "learn-result-save-failed");
  await setStorageFull(page, false);
  await pressButton(page, "Save again");
  await captureScreen(page, "learn-result-offline");

  await setPreviewControl(page, "Network", "Online");
  await pressButton(page, "Next lesson");
  await takeLesson(page, lessons[7]);
  await expect(page.getByText("Pathfinder")).toBeVisible();
  await captureScreen(page, "learn-result-badge");
});

test("a completed course", async ({ page }) => {
  await launchWithProgress(page, await listLessons(page));
  await captureScreen(page, "learn-complete");
});

test("a guest's lesson", async ({ page }) => {
  const lesson = await fetchLesson(page, "passing-distance");
  const [firstQuestion, secondQuestion, ...questions] = lesson.questions;
  await page.goto("/learn");
  await expect(page.getByText("Start here")).toBeVisible();
  await captureScreen(page, "learn-start");

  await getCourseRow(page, "Sharing the road").click();
  await getCourseRow(page, "The door zone").click();
  await captureScreen(page, "learn-card-advice");
  await pressButton(page, "Next");
  await pressButton(page, "Next");
  await captureScreen(page, "learn-card-law");
  await pressButton(page, "Next");
  await captureScreen(page, "learn-card-last");
  await pressButton(page, "Close lesson");

  await getCourseRow(page, lesson.title).click();
  await readCards(page, lesson);
  await selectAnswer(page, firstQuestion, { isCorrect: true });
  await captureScreen(page, "learn-quiz-question");
  await pressButton(page, "Check answer");
  await captureScreen(page, "learn-quiz-correct");
  await pressButton(page, "Next question");
  await selectAnswer(page, secondQuestion, { isCorrect: false });
  await pressButton(page, "Check answer");
  await captureScreen(page, "learn-quiz-incorrect");
  await pressButton(page, "Close lesson");
  await captureScreen(page, "learn-quiz-leave");
  await pressButton(page, "Stay here");
  await pressButton(page, "Next question");
  await answerQuiz(page, { questions });
  await captureScreen(page, "learn-result-guest");
});

test("long titles with no optional fields", async ({ page }) => {
  const title = "Riding through the Woolloomooloo interchange in the wet, too";
  const topics = [{ ...TOPICS[0], title: `Topic: ${title}` }, TOPICS[1]];
  const lesson = createLessonFixture(title, {
    id: "long-title",
    questions: createQuestions(1, {
      prompt: `${title}?`,
      options: [`Yes. ${title}`, `No. ${title}`],
      explanation: null,
    }),
  });
  const json = { lessons: [lesson], all_lesson_ids: [lesson.id], cursor: 1 };
  await page.route(`${API_URL}/topics`, (route) =>
    route.fulfill({ json: topics }),
  );
  await page.route(LESSONS_URL, (route) => route.fulfill({ json }));
  await page.goto("/learn");
  await expect(page.getByText("Start here")).toBeVisible();
  await captureScreen(page, "learn-plain-topics");

  await getCourseRow(page, title).click();
  await captureScreen(page, "learn-plain-card");
  await readCards(page, lesson);
  await selectAnswer(page, lesson.questions[0], { isCorrect: false });
  await pressButton(page, "Check answer");
  await captureScreen(page, "learn-plain-quiz");
});

test("unavailable lessons", async ({ page }) => {
  const heldRoute = new Promise((resolve) => page.route(LESSONS_URL, resolve));
  await page.goto("/learn");
  await expect(page.getByText("Loading lessons")).toBeVisible();
  await captureScreen(page, "learn-loading");

  await page.route(LESSONS_URL, (route) => route.abort());
  await (await heldRoute).abort();
  await expect(page.getByText("We couldn’t load the lessons")).toBeVisible();
  await captureScreen(page, "learn-error");
  await setPreviewControl(page, "Network", "Offline");
  await captureScreen(page, "learn-offline");

  const json = { lessons: [], all_lesson_ids: [], cursor: 0 };
  await page.route(LESSONS_URL, (route) => route.fulfill({ json }));
  await setPreviewControl(page, "Network", "Online");
  await expect(page.getByText("Lessons are on their way")).toBeVisible();
  await captureScreen(page, "learn-empty");

  await page.unroute(LESSONS_URL);
  await page.goto("/lessons/unknown");
  await expect(page.getByText("That lesson isn’t here")).toBeVisible();
  await captureScreen(page, "learn-unknown-lesson");

  await pressButton(page, "See all lessons");
  await setPreviewControl(page, "Network", "Offline");
  await setPreviewControl(page, "Network", "Server error");
  await expect(page.getByText("We couldn’t check for new")).toBeVisible();
  await captureScreen(page, "learn-refresh-failed");
});
