import { callApi, launchSignedIn } from "../support/account";
import { expectEarnedBadge } from "../support/awards";
import { getCourseRow, listLessons, takeLesson } from "../support/learn";
import { pressButton } from "../support/preview";
import { expect, test } from "../support/test";

test("passing every lesson of a topic, the last with 4/5, ticks the topic and awards its badge", async ({
  page,
}) => {
  const lessons = (await listLessons(page)).filter(
    ({ topic_id }) => topic_id === "getting-ready",
  );
  const rider = await launchSignedIn(page, { url: "/learn" });

  await getCourseRow(page, lessons[0].title).click();
  for (const lesson of lessons.slice(0, -1)) {
    await takeLesson(page, lesson);
    await pressButton(page, "Next lesson");
  }
  await takeLesson(page, lessons.at(-1), 4);

  await expect(page.getByLabel("4 of 5 correct")).toBeVisible();
  await expect(page.getByText("All geared up")).toBeVisible();
  await pressButton(page, "Done");
  await expect(getCourseRow(page, "Getting ready")).toContainText(
    "All 4 lessons done",
  );
  await expectEarnedBadge(page, "All geared up");
  await expect
    .poll(() => callApi(page, rider, "GET /user-badges"))
    .toContainEqual(expect.objectContaining({ badge_id: "all-geared-up" }));
});
