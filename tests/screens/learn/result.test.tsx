import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import {
  completeSignIn,
  pressControl,
  setOnline,
} from "../../support/account-steps";
import { FIRST_LESSON } from "../../support/badge-fixtures";
import {
  createCourseServices,
  answerQuestions,
  recordPasses,
  renderCourse,
  takeQuiz,
} from "../../support/lesson-steps";

async function openLesson(options = {}) {
  const app = await renderCourse("/learn", options);
  await pressControl("Helmets, Up next");
  return app;
}

function getServerScore({ services }) {
  return services.http.getAccount().progress.get("helmets")?.best_score;
}

describe("a passed quiz", () => {
  it("shows the score and the pass mark", async () => {
    await openLesson();

    await takeQuiz(5);

    expect(screen.getByText("You scored 100% · Pass mark 80%")).toBeVisible();
  });

  it("reaches the server", async () => {
    const app = await openLesson();

    await takeQuiz(4);

    expect(getServerScore(app)).toBe(80);
  });

  it("opens the next lesson at its first card", async () => {
    await openLesson();
    await takeQuiz(4);

    await pressControl("Next lesson");

    expect(screen.getByText("All about Lights.")).toBeVisible();
  });

  it("offers no next lesson at the end of the course", async () => {
    await recordPasses(await openLesson(), ["lights", "lanes", "signals"]);

    await takeQuiz(5);

    expect(screen.queryByRole("button", { name: "Next lesson" })).toBeNull();
  });

  it("celebrates a new badge on the result only", async () => {
    await openLesson({
      services: createCourseServices({ badges: [FIRST_LESSON] }),
    });
    await takeQuiz(5);
    expect(screen.getByText("First lesson")).toBeVisible();

    await pressControl("Done");

    expect(screen.queryByText("First lesson")).toBeNull();
  });

  it("says that it waits on the phone while offline", async () => {
    const { services } = await openLesson();
    await setOnline(services, false);

    await takeQuiz(5);

    expect(screen.getByText("Saved on this phone")).toBeVisible();
  });
});

describe("a failed quiz", () => {
  it("does not complete the lesson", async () => {
    await openLesson();
    await takeQuiz(3);

    await pressControl("Close lesson");

    expect(screen.getByLabelText("Helmets, Up next")).toBeVisible();
  });

  it("explains only the missed questions", async () => {
    await openLesson();

    await takeQuiz(3);

    const explanations = screen.getAllByText(/^Explanation/);
    expect(explanations.map(({ props }) => props.children)).toEqual([
      "Explanation 4",
      "Explanation 5",
    ]);
  });

  it("is graded afresh on a retry", async () => {
    const app = await openLesson();
    await takeQuiz(3);

    await pressControl("Try again");
    await answerQuestions(Array(5).fill("Right"));

    expect(getServerScore(app)).toBe(100);
  });

  it("leads back to the cards", async () => {
    await openLesson();
    await takeQuiz(0);

    await pressControl("Read again");

    expect(screen.getByText("All about Helmets.")).toBeVisible();
  });

  it("does not undo an earlier pass", async () => {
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

  it("is kept if they sign in from the result", async () => {
    const app = await passAndOpenSignIn();

    await completeSignIn();

    expect(getServerScore(app)).toBe(80);
  });

  it("shows its badge on the result after sign-in", async () => {
    await passAndOpenSignIn();

    await completeSignIn();

    expect(screen).toHavePathname("/lessons/helmets");
    expect(screen.getByText("First lesson")).toBeVisible();
  });

  it("still offers sign-in after they cancel it", async () => {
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

  it("shows the failure", async () => {
    await passWithFullStorage();

    expect(screen.getByText("We couldn’t save your result")).toBeVisible();
  });

  it("is saved on a retry", async () => {
    const app = await passWithFullStorage();
    app.setItemSpy.mockRestore();

    await pressControl("Save again");

    expect(getServerScore(app)).toBe(100);
  });

  it("asks before it is discarded", async () => {
    await passWithFullStorage();

    await pressControl("Close lesson");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});
