import { describe, expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { pressControl, pullToRefresh } from "@/tests/support/account-steps";
import {
  BAY_RUN,
  FIRST_RIDE,
  GEAR_TOPIC,
  TEN_RIDES,
} from "@/tests/support/badge-fixtures";
import {
  createBadgeServices,
  renderWithBadges,
} from "@/tests/support/render-badges";

describe("a rider with one short ride", () => {
  const renderAwards = (options = {}) =>
    renderWithBadges({
      services: createBadgeServices([
        FIRST_RIDE,
        TEN_RIDES,
        BAY_RUN,
        GEAR_TOPIC,
      ]),
      rideMeters: [3500],
      ...options,
    });

  test("sees the nearest badge first", async () => {
    await renderAwards();

    expect(
      screen.getByRole("button", { name: "Next badge: Bay Run, 3.5 of 7 km" }),
    ).toBeVisible();
  });

  test("sees progress in miles if they use miles", async () => {
    await renderAwards({ profile: { units: "mi" } });

    expect(
      screen.getByRole("button", { name: "Bay Run, locked, 2.1 of 4.4 mi" }),
    ).toBeVisible();
  });

  test("sees an earned badge's date in the phone's time zone", async () => {
    const services = createBadgeServices([FIRST_RIDE]);
    services.http
      .getAccount()
      .mergeBadges([
        { badge_id: FIRST_RIDE.id, earned_at: "2025-12-31T20:00:00.000Z" },
      ]);

    await renderAwards({ services });

    expect(
      screen.getByRole("button", { name: "First ride, earned 1 Jan 2026" }),
    ).toBeVisible();
  });

  test("opens a badge's criterion and progress", async () => {
    await renderAwards();

    await pressControl(/^Ten rides, locked/);

    expect(screen.getByText("How to earn Ten rides.")).toBeVisible();
    expect(screen.getByLabelText("1 of 10 rides")).toHaveTextContent(
      "1/10 rides",
    );
  });

  test("moves to another badge of the ladder", async () => {
    await renderAwards();
    await pressControl(/^Ten rides, locked/);

    await pressControl("First ride: Earned");

    expect(screen.getByRole("heading", { name: "First ride" })).toBeVisible();
  });

  test("goes from a ride badge to Record", async () => {
    await renderAwards({ profile: { ability: "beginner" } });
    await pressControl(/^Ten rides, locked/);

    await pressControl("Record a ride");

    expect(screen.getByRole("tab", { name: "Record" })).toBeSelected();
  });

  test("goes from a topic badge to its next lesson", async () => {
    await renderAwards();
    await pressControl(/^Geared up, locked/);

    await pressControl("Take a lesson");

    expect(screen).toHavePathname("/lessons/helmets");
  });

  test("is told when no badge is left to earn", async () => {
    await renderAwards({ services: createBadgeServices([FIRST_RIDE]) });

    expect(screen.getByText("You’ve earned them all")).toBeVisible();
  });
});

describe("a guest", () => {
  const renderAwards = (services = createBadgeServices([FIRST_RIDE])) =>
    renderWithBadges({ services, isGuest: true });

  test("sees every badge locked", async () => {
    await renderAwards();

    expect(
      screen.getByRole("button", { name: /^First ride, locked/ }),
    ).toBeVisible();
  });

  test("is invited to sign in", async () => {
    await renderAwards();

    await pressControl("Sign in");

    expect(screen).toHavePathname("/sign-in");
  });

  test("sees a loading state until the first download ends", async () => {
    const services = createBadgeServices([FIRST_RIDE]);
    services.http.holdResponses("GET /badges");

    await renderAwards(services);

    expect(screen.getByText("Loading badges")).toBeVisible();
  });

  test("sees an offline state on a first launch with no connection", async () => {
    const services = createBadgeServices([FIRST_RIDE]);
    services.connectivity.setValue(false);

    await renderAwards(services);

    expect(
      screen.getByRole("heading", { name: "You're offline" }),
    ).toBeVisible();
  });

  test("can retry a first download that failed", async () => {
    const services = createBadgeServices([FIRST_RIDE]);
    services.http.failRequests("GET /badges", "unreachable", { count: 1 });
    await renderAwards(services);

    await pressControl("Try again");

    expect(screen.getByText("First ride")).toBeVisible();
  });

  test("sees an empty state if no badge is published", async () => {
    await renderAwards(createBadgeServices([]));

    expect(screen.getByText("Badges are on their way")).toBeVisible();
  });

  test("pulls down to fetch a new badge", async () => {
    const { services } = await renderAwards();
    services.http.badges = [FIRST_RIDE, BAY_RUN];

    await pullToRefresh();

    expect(screen.getByText("Bay Run")).toBeVisible();
  });

  test("keeps the badges, under a notice, when a refresh fails", async () => {
    const { services } = await renderAwards();
    services.http.failRequests("GET /badges", "unreachable");

    await pullToRefresh();

    expect(screen.getByText("We couldn’t check for new badges")).toBeVisible();
    expect(screen.getByText("First ride")).toBeVisible();
  });
});
