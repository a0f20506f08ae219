import { describe, expect, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { offsetByMeters } from "@/lib/geo/coordinates";
import { pressControl, setOnline } from "@/tests/support/account-steps";
import { advanceClock, RIDE_ORIGIN } from "@/tests/support/fix-fixtures";
import {
  createNorthboundOption,
  renderRide,
  rideMeters,
} from "@/tests/support/ride-screen-steps";

function renderGuidedRide(meters) {
  return renderRide({ meters, hasRoute: true });
}

async function renderOffRoute() {
  const app = await renderGuidedRide(500);
  advanceClock(app.services, 20);
  await rideMeters(app, 50, offsetByMeters(RIDE_ORIGIN, 100, 500));
  return app;
}

test("directs a rider who has not joined the route to it", async () => {
  await renderGuidedRide(0);

  expect(screen.getByText("Head to the route")).toBeVisible();
});

test("shows the next turn and the distance to it", async () => {
  await renderGuidedRide(820);

  expect(screen.getByText("180 m")).toBeVisible();
  expect(screen.getByText("Turn right")).toBeVisible();
  expect(screen.getByText("Park Street")).toBeVisible();
});

test("shows the distance and time left", async () => {
  await renderGuidedRide(500);

  expect(screen.getByText("2.5 km to go")).toBeVisible();
  expect(screen.getByText("About 10 min")).toBeVisible();
});

test("speaks no turn once muted", async () => {
  const app = await renderGuidedRide(0);

  await pressControl("Mute directions");
  await rideMeters(app, 980);

  expect(app.services.speech.spokenTexts).toEqual([]);
});

test("speaks turns again once unmuted", async () => {
  const app = await renderGuidedRide(0);
  await pressControl("Mute directions");

  await pressControl("Unmute directions");
  await rideMeters(app, 980);

  expect(app.services.speech.spokenTexts.at(-1)).toMatch(/Park Street/);
});

describe("off the route", () => {
  test("replaces the turn with an alert", async () => {
    await renderOffRoute();

    expect(screen.getByText("Off the route")).toBeVisible();
    expect(screen.queryByText("Turn right")).toBeNull();
  });

  test("attaches a new route on Reroute", async () => {
    const { services, core } = await renderOffRoute();
    services.http.routes = [createNorthboundOption({ id: "rerouted" })];

    await pressControl("Reroute");

    const { route } = core.routeAttachment.store.getState();
    expect(route.option.id).toBe("rerouted");
  });

  test("shows that a reroute is loading", async () => {
    const { services } = await renderOffRoute();
    services.http.holdResponses("GET /routes");

    await pressControl("Reroute");

    expect(screen.getByText("Finding a new route…")).toBeVisible();
  });

  test("reports a failed reroute and offers another", async () => {
    const { services } = await renderOffRoute();
    services.http.failRequests("GET /routes", "unreachable");

    await pressControl("Reroute");

    expect(screen.getByText(/couldn’t find a new route/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Reroute" })).toBeEnabled();
  });

  test("offers no reroute while offline", async () => {
    const { services } = await renderOffRoute();

    await setOnline(services, false);

    expect(screen.getByText(/You're offline/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Reroute" })).toBeNull();
  });

  test("keeps recording after Remove route", async () => {
    const { services } = await renderOffRoute();

    await pressControl("Remove route");

    expect(screen.queryByText("Off the route")).toBeNull();
    expect(services.location.isTracking).toBe(true);
  });
});

test("offers to finish on arrival", async () => {
  await renderGuidedRide(3000);
  expect(screen.getByText("You’ve arrived")).toBeVisible();

  await pressControl("Finish here");
  await pressControl("Finish ride");

  expect(screen.getByDisplayValue("Ride to Luna Park")).toBeVisible();
});
