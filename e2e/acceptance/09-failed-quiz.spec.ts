import { callApi, launchSignedIn } from "../support/account";
import { fetchLesson, getCourseRow, takeLesson } from "../support/learn";
import { pressButton } from "../support/preview";
import { expect, test } from "../support/test";

test("a score of 3/5 leaves the lesson incomplete and offers a retry", async ({
  page,
}) => {
  const lesson = await fetchLesson(page, "your-bike-is-a-vehicle");
  const rider = await launchSignedIn(page, { url: "/learn" });

  await getCourseRow(page, lesson.title).click();
  await takeLesson(page, lesson, 3);

  await expect(page.getByLabel("3 of 5 correct")).toBeVisible();
  await expect(page.getByText("Not this time")).toBeVisible();
  await pressButton(page, "Try again");
  await expect(page.getByText(lesson.questions[0].prompt)).toBeVisible();

  await pressButton(page, "Close lesson");
  await expect(getCourseRow(page, lesson.title)).toContainText("Up next");
  expect(await callApi(page, rider, "GET /progress")).toEqual([]);
});
