import { describe, expect, jest, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import {
  completeSignIn,
  pressControl,
  setOnline,
} from "@/tests/support/account-steps";
import { FIRST_LESSON } from "@/tests/support/badge-fixtures";
import {
  createCourseServices,
  answerQuestions,
  recordPasses,
  renderCourse,
  takeQuiz,
} from "@/tests/support/lesson-steps";

async function openLesson(options = {}) {
  const app = await renderCourse("/learn", options);
  await pressControl("Helmets, Up next");
  return app;
}

function getServerScore({ services }) {
  return services.http.getAccount().progress.get("helmets")?.best_score;
}

describe("a passed quiz", () => {
  test("shows the score and the pass mark", async () => {
    await openLesson();

    await takeQuiz(5);

    expect(screen.getByText("You scored 100% · Pass mark 80%")).toBeVisible();
  });

  test("reaches the server", async () => {
    const app = await openLesson();

    await takeQuiz(4);

    expect(getServerScore(app)).toBe(80);
  });

  test("opens the next lesson at its first card", async () => {
    await openLesson();
    await takeQuiz(4);

    await pressControl("Next lesson");

    expect(screen.getByText("All about Lights.")).toBeVisible();
  });

  test("offers no next lesson at the end of the course", async () => {
    await recordPasses(await openLesson(), ["lights", "lanes", "signals"]);

    await takeQuiz(5);

    expect(screen.queryByRole("button", { name: "Next lesson" })).toBeNull();
  });

  test("celebrates a new badge on the result only", async () => {
    await openLesson({
      services: createCourseServices({ badges: [FIRST_LESSON] }),
    });
    await takeQuiz(5);
    expect(screen.getByText("First lesson")).toBeVisible();

    await pressControl("Done");

    expect(screen.queryByText("First lesson")).toBeNull();
  });

  test("says that it waits on the phone while offline", async () => {
    const { services } = await openLesson();
    await setOnline(services, false);

    await takeQuiz(5);

    expect(screen.getByText("Saved on this phone")).toBeVisible();
  });
});

describe("a failed quiz", () => {
  test("does not complete the lesson", async () => {
    await openLesson();
    await takeQuiz(3);

    await pressControl("Close lesson");

    expect(screen.getByLabelText("Helmets, Up next")).toBeVisible();
  });

  test("explains only the missed questions", async () => {
    await openLesson();

    await takeQuiz(3);

    const explanations = screen.getAllByText(/^Explanation/);
    expect(explanations.map(({ props }) => props.children)).toEqual([
      "Explanation 4",
      "Explanation 5",
    ]);
  });

  test("is graded afresh on a retry", async () => {
    const app = await openLesson();
    await takeQuiz(3);

    await pressControl("Try again");
    await answerQuestions(Array(5).fill("Right"));

    expect(getServerScore(app)).toBe(100);
  });

  test("leads back to the cards", async () => {
    await openLesson();
    await takeQuiz(0);

    await pressControl("Read again");

    expect(screen.getByText("All about Helmets.")).toBeVisible();
  });

  test("does not undo an earlier pass", async () => {
    const app = await openLesson();
    await recordPasses(app, ["helmets"]);

    await takeQuiz(1);

    expect(getServerScore(app)).toBe(100);
  });
});

describe("a guest's pass", () => {
  async function passAndOpenSignIn() {
    const services = createCourseServices({ badges: [FIRST_LESSON] });
    const app = await openLesson({ services, isGuest: true });
    await takeQuiz(4);
    await pressControl("Sign in");
    return app;
  }

  test("is kept if they sign in from the result", async () => {
    const app = await passAndOpenSignIn();

    await completeSignIn();

    expect(getServerScore(app)).toBe(80);
  });

  test("shows its badge on the result after sign-in", async () => {
    await passAndOpenSignIn();

    await completeSignIn();

    expect(screen).toHavePathname("/lessons/helmets");
    expect(screen.getByText("First lesson")).toBeVisible();
  });

  test("still offers sign-in after they cancel it", async () => {
    await passAndOpenSignIn();

    await pressControl("Continue as guest");

    expect(screen.getByText("Sign in to keep this result")).toBeVisible();
  });
});

describe("a pass that cannot be stored", () => {
  async function passWithFullStorage() {
    const app = await openLesson();
    const setItemSpy = jest
      .spyOn(app.services.keyValueStore, "setItem")
      .mockRejectedValue(new Error("ENOSPC: no space left on device"));
    await takeQuiz(5);
    return { ...app, setItemSpy };
  }

  test("shows the failure", async () => {
    await passWithFullStorage();

    expect(screen.getByText("We couldn’t save your result")).toBeVisible();
  });

  test("is saved on a retry", async () => {
    const app = await passWithFullStorage();
    app.setItemSpy.mockRestore();

    await pressControl("Save again");

    expect(getServerScore(app)).toBe(100);
  });

  test("asks before it is discarded", async () => {
    await passWithFullStorage();

    await pressControl("Close lesson");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});
