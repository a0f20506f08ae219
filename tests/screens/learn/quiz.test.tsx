import { describe, expect, test } from "@jest/globals";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { pressControl } from "@/tests/support/account-steps";
import {
  createLessonFixture,
  createQuestions,
} from "@/tests/support/lesson-fixtures";
import {
  answerQuestion,
  answerQuestions,
  publishContent,
  renderCourse,
} from "@/tests/support/lesson-steps";

async function startQuiz() {
  const app = await renderCourse("/learn");
  await pressControl("Helmets, Up next");
  await pressControl("Start the quiz");
  return app;
}

function getOption(name) {
  return screen.getByRole("radio", { name });
}

describe("a quiz", () => {
  test("states how many correct answers pass", async () => {
    await startQuiz();

    expect(screen.getByText("Get 4 of 5 right to pass")).toBeVisible();
  });

  test("cannot check a new question before an option is selected", async () => {
    await startQuiz();
    await answerQuestion("Right");

    await pressControl("Next question");

    expect(screen.getByRole("button", { name: "Check answer" })).toBeDisabled();
  });

  test("grades the last option that was selected", async () => {
    await startQuiz();
    await pressControl("Wrong", "radio");

    await answerQuestion("Right");

    expect(screen.getByText("That’s right")).toBeVisible();
  });

  test("marks an incorrect answer and the correct one in words", async () => {
    await startQuiz();

    await answerQuestion("Wrong");

    expect(getOption("Wrong, Your answer")).toBeChecked();
    expect(getOption("Right, Correct answer")).not.toBeChecked();
  });

  test("locks the options once the answer is checked", async () => {
    await startQuiz();

    await answerQuestion("Wrong");

    expect(getOption("Right, Correct answer")).toBeDisabled();
  });

  test("announces the feedback to screen readers", async () => {
    await startQuiz();

    await answerQuestion("Wrong");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Not quite. Explanation 1",
    );
  });
});

describe("leaving a quiz", () => {
  test("needs no confirmation before the first answer", async () => {
    await startQuiz();

    await pressControl("Close lesson");

    expect(screen).toHavePathname("/learn");
  });

  test("asks before the system's back action discards answers", async () => {
    await startQuiz();
    await answerQuestion("Right");

    act(() => router.back());

    expect(screen.getByText("Leave the quiz?")).toBeOnTheScreen();
  });

  test("keeps the answers of a rider who stays", async () => {
    await startQuiz();
    await answerQuestion("Right");
    await pressControl("Close lesson");

    await pressControl("Stay here");

    expect(getOption("Right, Correct answer")).toBeChecked();
  });

  test("leaves the lesson incomplete", async () => {
    await startQuiz();
    await answerQuestion("Right");
    await pressControl("Close lesson");

    await pressControl("Leave");

    expect(screen).toHavePathname("/learn");
    expect(screen.getByLabelText("Helmets, Up next")).toBeVisible();
  });
});

describe("a lesson that changes during its quiz", () => {
  const EDITED_LESSON = createLessonFixture("Helmets", {
    questions: createQuestions(1, { prompt: "New question", correct_index: 0 }),
  });

  test.each([
    ["edited", { lessons: [EDITED_LESSON] }],
    ["archived with its topic", { lessons: [], topics: [] }],
  ])("is graded as it was shown when it is %s", async (_, content) => {
    const app = await startQuiz();
    await answerQuestions(["Right", "Right"]);

    await publishContent(app, content);
    await answerQuestions(["Right", "Right", "Wrong"]);

    expect(screen.getByLabelText("4 of 5 correct")).toBeVisible();
  });

  test("shows the edit when it is opened again", async () => {
    await publishContent(await startQuiz(), { lessons: [EDITED_LESSON] });
    await pressControl("Close lesson");

    await pressControl("Helmets, Up next");
    await pressControl("Start the quiz");

    expect(screen.getByText("New question")).toBeVisible();
  });
});
