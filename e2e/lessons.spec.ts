import {
  callApi,
  createRider,
  launchSignedIn,
  signInWithEmailCode,
} from "./support/account";
import {
  fetchLesson,
  getCourseRow,
  readCards,
  selectAnswer,
  takeLesson,
} from "./support/learn";
import {
  openTab,
  pressButton,
  relaunchApp,
  setPreviewControl,
} from "./support/preview";
import { expect, test } from "./support/test";

test("a lesson is read with its image and passed offline, and the result is sent on reconnecting", async ({
  page,
}) => {
  const lesson = await fetchLesson(page, "helmets");
  // Images are stored in reading order, so this later request means that the lesson's are on the phone.
  const laterImageRequest = page.waitForRequest(/images\/footpath-age\.svg/);
  const rider = await launchSignedIn(page);
  await laterImageRequest;
  await setPreviewControl(page, "Network", "Offline");
  await relaunchApp(page);

  await openTab(page, "Learn");
  await getCourseRow(page, lesson.title).click();
  const image = page.getByRole("img", { name: lesson.cards[0].image_alt });
  await expect(image.locator("svg")).toBeVisible();
  await takeLesson(page, lesson);
  await expect(page.getByText("Saved on this phone")).toBeVisible();
  expect(await callApi(page, rider, "GET /progress")).toEqual([]);

  await relaunchApp(page);
  await setPreviewControl(page, "Network", "Online");
  await expect
    .poll(() => callApi(page, rider, "GET /progress"))
    .toMatchObject([{ lesson_id: "helmets", best_score: 100 }]);
});

test("a guest who signs in after a pass keeps it and sees its badge", async ({
  page,
}) => {
  const lesson = await fetchLesson(page, "charging-safely");
  const rider = await createRider(page);
  await page.goto(`/lessons/${lesson.id}`);
  await takeLesson(page, lesson);

  await pressButton(page, "Sign in");
  await signInWithEmailCode(page, rider.email);

  await expect(page.getByText("New badge")).toBeVisible();
  await expect
    .poll(() => callApi(page, rider, "GET /progress"))
    .toMatchObject([{ lesson_id: lesson.id }]);
});

test("double taps skip neither an answer's feedback nor the result", async ({
  page,
}) => {
  const lesson = await fetchLesson(page, "helmets");
  await page.goto(`/lessons/${lesson.id}`);
  await readCards(page, lesson);

  for (const question of lesson.questions) {
    await selectAnswer(page, question, { isCorrect: true });
    await page.getByRole("button", { name: "Check answer" }).dblclick();
    await page
      .getByRole("button", { name: /Next question|See your result/ })
      .dblclick();
  }

  await expect(
    page.getByRole("heading", { name: "Full marks!" }),
  ).toBeVisible();
});

test("a horizontal swipe shows the next card", async ({ page }) => {
  const { id, cards } = await fetchLesson(page, "helmets");
  await page.goto(`/lessons/${id}`);
  await page.getByRole("heading", { name: cards[0].heading }).hover();

  await page.mouse.wheel(300, 0);

  await expect(
    page.getByRole("heading", { name: cards[1].heading }),
  ).toBeInViewport({ ratio: 1 });
});

test("a long card scrolls to its sources on a small phone", async ({
  page,
}) => {
  const { id, cards } = await fetchLesson(page, "your-bike-is-a-vehicle");
  await page.goto(`/lessons/${id}`);
  await setPreviewControl(page, "Phone", "320 × 568");
  const sources = page.getByText("Lesson sources").first();
  await page.getByRole("heading", { name: cards[0].heading }).hover();
  await expect(sources).not.toBeInViewport();

  await page.mouse.wheel(0, 500);

  await expect(sources).toBeInViewport({ ratio: 1 });
});
