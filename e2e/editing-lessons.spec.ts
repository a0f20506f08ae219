import { readFileSync } from "node:fs";

import { runSql } from "./support/database";
import { getCourseRow, takeLesson } from "./support/learn";
import { expect, test } from "./support/test";

const LESSON = {
  title: "Packing panniers",
  cards: [{ text: "Keep heavy things low.", image_url: "/images/pannier.png" }],
  questions: [
    {
      prompt: "Where does the tent go?",
      options: ["High", "Low"],
      correct_index: 1,
    },
  ],
};

// Every test shares the database, so the lesson has a topic of its own, ordered last.
function insertLesson() {
  runSql(
    `
    INSERT INTO images (name, data) VALUES ('pannier.png', decode(:'png', 'base64'));
    INSERT INTO topics (id, title, "order") VALUES ('touring', 'Touring', 1000);
    INSERT INTO lessons (id, topic_id, title, "order", cards, questions)
    VALUES ('panniers', 'touring', :'title', 1, :'cards', :'questions');
    `,
    {
      png: readFileSync("assets/images/notification-icon.png", "base64"),
      title: LESSON.title,
      cards: JSON.stringify(LESSON.cards),
      questions: JSON.stringify(LESSON.questions),
    },
  );
}

async function relaunchAndOpenLesson(page, title) {
  await page.goto("/learn");
  await getCourseRow(page, "Touring").click();
  await getCourseRow(page, title).click();
}

test.afterEach(() => {
  runSql(`
    DELETE FROM lessons WHERE id = 'panniers';
    DELETE FROM topics WHERE id = 'touring';
    DELETE FROM images WHERE name = 'pannier.png';
  `);
});

test("a lesson that an editor adds, changes and archives reaches the app at each launch", async ({
  page,
}) => {
  await page.goto("/learn");
  await expect(getCourseRow(page, "Getting ready")).toBeVisible();

  await test.step("add", async () => {
    insertLesson();
    await relaunchAndOpenLesson(page, LESSON.title);
    await expect(page.getByText("Keep heavy things low.")).toBeVisible();
    const image = page.getByTestId("lesson-cards").locator("img");
    await expect(image).toBeVisible();
    await expect(image).not.toHaveJSProperty("naturalWidth", 0);
    await takeLesson(page, LESSON);
    await expect(page.getByLabel("1 of 1 correct")).toBeVisible();
  });

  await test.step("change", async () => {
    runSql(`
      UPDATE lessons
      SET title = 'Loading up', cards = jsonb_set(cards, '{0,text}', '"Balance both sides."')
      WHERE id = 'panniers';
    `);
    await relaunchAndOpenLesson(page, "Loading up");
    await expect(page.getByText("Balance both sides.")).toBeVisible();
  });

  await test.step("archive", async () => {
    runSql("UPDATE lessons SET archived_at = now() WHERE id = 'panniers';");
    await page.goto("/learn");
    await expect(page.getByText("Lessons coming soon")).toBeVisible();
    await page.goto("/lessons/panniers");
    await expect(page.getByText("That lesson isn’t here")).toBeVisible();
  });
});
