import { describe, expect, test } from "@jest/globals";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import {
  advanceTime,
  pressControl,
  setOnline,
} from "@/tests/support/account-steps";
import {
  createCardFixture,
  createLessonFixture,
} from "@/tests/support/lesson-fixtures";
import {
  createCourseServices,
  renderCourse,
} from "@/tests/support/lesson-steps";

const WINDOW_WIDTH = 320;

const LESSON = createLessonFixture("Helmets", {
  cards: [
    createCardFixture("Wear one.", { kind: "law" }),
    createCardFixture("Check the fit.", { kind: "advice" }),
    createCardFixture("Enjoy the ride."),
  ],
  rules: "Rule 256.",
  facts_date: "2027-01-08",
});

async function renderLesson() {
  const services = createCourseServices({ lessons: [LESSON] });
  await renderCourse("/lessons/helmets", { services, isGuest: true });
  // The window has no size until the safe-area provider receives this event.
  fireEvent(screen.getByTestId("lesson-cards"), "insetsChange", {
    nativeEvent: {
      frame: { x: 0, y: 0, width: WINDOW_WIDTH, height: 568 },
      insets: { top: 20, right: 0, bottom: 0, left: 0 },
    },
  });
}

function swipeToPage(pagePosition) {
  fireEvent.scroll(screen.getByTestId("lesson-cards"), {
    nativeEvent: { contentOffset: { x: pagePosition * WINDOW_WIDTH } },
  });
}

async function openLink(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

describe("a lesson's cards", () => {
  test("expose only the current card to screen readers", async () => {
    await renderLesson();

    await pressControl("Next");

    expect(screen.getByText("Check the fit.")).toBeVisible();
    expect(screen.queryByText("Wear one.")).toBeNull();
  });

  test("go back with the button", async () => {
    await renderLesson();
    await pressControl("Next");

    await pressControl("Back");

    expect(screen.getByText("1 of 3")).toBeVisible();
  });

  test("follow a swipe", async () => {
    await renderLesson();

    swipeToPage(1);

    expect(screen.getByText("2 of 3")).toBeVisible();
  });

  test("stay on the last card when it is dragged past the end", async () => {
    await renderLesson();

    swipeToPage(2.6);

    expect(screen.getByText("3 of 3")).toBeVisible();
  });

  test("do not step back while Next animates", async () => {
    await renderLesson();
    await pressControl("Next");

    swipeToPage(0.1);

    expect(screen.getByText("2 of 3")).toBeVisible();
  });

  test("tell law from advice", async () => {
    await renderLesson();
    expect(screen.getByText("The law")).toBeVisible();

    await pressControl("Next");

    expect(screen.getByText("Advice")).toBeVisible();
  });

  test("name the rules, the date of the facts and the disclaimer", async () => {
    await renderLesson();

    expect(screen.getByText(/^Lesson sources/)).toHaveTextContent(
      "Lesson sources: Rule 256. Facts as of 8 Jan 2027. General information, not legal advice.",
    );
  });

  test("show the disclaimer alone if the lesson names no sources", async () => {
    await renderCourse("/lessons/lights");

    expect(
      screen.getByText("General information, not legal advice."),
    ).toBeVisible();
  });
});

describe("a link to a lesson that is not cached", () => {
  test("leads to Learn if the server has no such lesson", async () => {
    await renderCourse("/lessons/unknown");
    expect(screen.getByText("That lesson isn’t here")).toBeVisible();

    await pressControl("See all lessons");

    expect(screen).toHavePathname("/learn");
  });

  test("opens a lesson that was published since the last refresh", async () => {
    const { services } = await renderCourse("/learn");
    services.http.lessons = [createLessonFixture("Locks")];

    await openLink("/lessons/locks");

    expect(screen.getByText("All about Locks.")).toBeVisible();
  });

  test("does not call the lesson unknown while offline", async () => {
    const { services } = await renderCourse("/learn");
    await setOnline(services, false);

    await openLink("/lessons/locks");

    expect(
      screen.getByRole("heading", { name: "You're offline" }),
    ).toBeVisible();
  });
});
