import { describe, expect, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import {
  pressControl,
  pullToRefresh,
  setOnline,
} from "@/tests/support/account-steps";
import {
  createLessonFixture,
  createTopicFixture,
  LESSONS,
  TOPICS,
} from "@/tests/support/lesson-fixtures";
import {
  createCourseServices,
  recordPasses,
  renderCourse,
} from "@/tests/support/lesson-steps";

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

describe("Learn", () => {
  test("expands only the topic of the next lesson", async () => {
    await renderCourse("/learn");

    expect(queryButton("Helmets, Up next")).toBeVisible();
    expect(queryButton(/^Lanes/)).toBeNull();
  });

  test("opens a lesson of another topic", async () => {
    await renderCourse("/learn");

    await pressControl("Roads, 2 lessons · 2 min");
    await pressControl("Signals, 1 min");

    expect(screen).toHavePathname("/lessons/signals");
  });

  test("collapses an expanded topic", async () => {
    await renderCourse("/learn");

    await pressControl(/^Gear, /);

    expect(queryButton("Helmets, Up next")).toBeNull();
  });

  test("ticks a completed lesson", async () => {
    await recordPasses(await renderCourse("/learn"), ["helmets"]);

    expect(queryButton("Helmets, Done")).toBeVisible();
    expect(queryButton("Gear, 1 of 2 done")).toBeVisible();
  });

  test("continues after the last completed lesson", async () => {
    await recordPasses(await renderCourse("/learn"), ["lanes"]);

    await pressControl("Continue: Signals, 1 of 4 lessons done");

    expect(screen).toHavePathname("/lessons/signals");
  });

  test("says when the whole course is complete", async () => {
    const lessonIds = LESSONS.map(({ id }) => id);

    await recordPasses(await renderCourse("/learn"), lessonIds);

    expect(screen.getByText("Course complete")).toBeVisible();
  });

  test("shows a topic with no lessons as coming soon", async () => {
    const topics = [...TOPICS, createTopicFixture("Touring")];

    await renderCourse("/learn", {
      services: createCourseServices({ topics }),
    });

    expect(screen.getByText("Lessons coming soon")).toBeVisible();
  });

  test("shows a new lesson after a pull to refresh", async () => {
    const { services } = await renderCourse("/learn");
    services.http.lessons = [...LESSONS, createLessonFixture("Locks")];

    await pullToRefresh();

    expect(queryButton("Locks, 1 min")).toBeVisible();
  });

  test("keeps the lessons when a refresh fails", async () => {
    const { services } = await renderCourse("/learn");
    services.http.failRequests("GET /lessons", "unreachable");

    await pullToRefresh();

    expect(screen.getByText("We couldn’t check for new lessons")).toBeVisible();
    expect(queryButton("Helmets, Up next")).toBeVisible();
  });
});

describe("Learn on the first launch", () => {
  async function launchGuest(configureServices) {
    const services = createCourseServices();
    configureServices(services);
    await renderCourse("/learn", { services, isGuest: true });
    return services;
  }

  test("shows that the lessons are loading", async () => {
    await launchGuest(({ http }) => http.holdResponses("GET /lessons"));

    expect(screen.getByText("Loading lessons")).toBeVisible();
  });

  test("offers a retry with no connection", async () => {
    await launchGuest(({ connectivity }) => connectivity.setValue(false));

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(queryButton("Try again")).toBeEnabled();
  });

  test("loads the lessons by itself when the connection returns", async () => {
    const services = await launchGuest(({ connectivity }) =>
      connectivity.setValue(false),
    );

    await setOnline(services, true);

    expect(queryButton("Helmets, Up next")).toBeVisible();
  });

  test("loads the lessons on a retry after a server error", async () => {
    await launchGuest(({ http }) =>
      http.failRequests(
        "GET /topics",
        { status: 503, code: "service_unavailable" },
        { count: 1 },
      ),
    );
    expect(screen.getByText("We couldn’t load the lessons")).toBeVisible();

    await pressControl("Try again");

    expect(queryButton("Helmets, Up next")).toBeVisible();
  });

  test("says so if the server has no lessons", async () => {
    await launchGuest(({ http }) => (http.lessons = []));

    expect(screen.getByText("Lessons are on their way")).toBeVisible();
  });
});
