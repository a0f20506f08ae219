import { describe, expect, test } from "@jest/globals";
import { act, screen } from "expo-router/testing-library";

import { advanceTime, pressControl } from "@/tests/support/account-steps";
import {
  fillStorage,
  playFixes,
  renderRecord,
  renderRide,
  renderSummary,
  rideMeters,
} from "@/tests/support/ride-screen-steps";

describe("the dashboard", () => {
  test("shows time, distance, speed and average speed", async () => {
    await renderRide({ meters: 3000 });

    expect(screen.getByLabelText("Time 10:00")).toBeVisible();
    expect(screen.getByLabelText("Distance 3.0 km")).toBeVisible();
    expect(screen.getByLabelText("Speed 18.0 km/h")).toBeVisible();
    expect(screen.getByLabelText("Avg speed 18.0 km/h")).toBeVisible();
  });

  test("uses the rider's units", async () => {
    await renderRide({ meters: 3000, profile: { units: "mi" } });

    expect(screen.getByLabelText("Distance 1.9 mi")).toBeVisible();
    expect(screen.getByLabelText("Speed 11.2 mph")).toBeVisible();
  });

  test("shows no speed before the first fix", async () => {
    await renderRide({ meters: 0 });

    expect(screen.getByLabelText("Speed not known")).toBeVisible();
  });

  test("stops the clock during a manual pause", async () => {
    await renderRide({ meters: 300 });

    await pressControl("Pause");
    await advanceTime(5000);

    expect(screen.getByText("Paused")).toBeVisible();
    expect(screen.getByLabelText("Time 1:00")).toBeVisible();
  });

  test("counts distance again after Resume", async () => {
    const app = await renderRide({ meters: 300 });
    await pressControl("Pause");

    await pressControl("Resume");
    await rideMeters(app, 300);

    expect(screen.getByLabelText("Distance 0.6 km")).toBeVisible();
  });

  test("renders background fixes only on return to the foreground", async () => {
    const app = await renderRide({ meters: 1000 });
    act(() => app.services.lifecycle.setValue(false));

    await rideMeters(app, 500);

    expect(screen.getByLabelText("Distance 1.0 km")).toBeVisible();
    await act(async () => app.services.lifecycle.setValue(true));
    expect(screen.getByLabelText("Distance 1.5 km")).toBeVisible();
  });

  test("shows an auto-pause", async () => {
    const app = await renderRide();
    const { lat, lon } = app.core.recorder.store.getState().position;

    await playFixes(app, 25, { lat, lon, speedMetersPerSecond: 0 });

    expect(screen.getByText("Auto-paused")).toBeVisible();
  });
});

describe("warnings", () => {
  test("reports a weak signal with a way to Settings", async () => {
    const app = await renderRide();

    await playFixes(app, 12, { accuracyMeters: 2000 });

    expect(screen.getByText("Weak GPS signal")).toBeVisible();
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeVisible();
  });

  test("reports a lost signal with a way to Settings", async () => {
    const { services } = await renderRide();
    await advanceTime(31_000);

    await pressControl("Open Settings");

    expect(screen.getByText("No GPS signal")).toBeVisible();
    expect(services.systemSettings.openedPages).toEqual(["app"]);
  });

  test("clears the warning when the signal returns", async () => {
    const app = await renderRide();
    await advanceTime(31_000);

    await rideMeters(app, 50);

    expect(screen.queryByText("No GPS signal")).toBeNull();
  });

  test("reports updates that fail to restart on Resume", async () => {
    const { services } = await renderRide();
    await pressControl("Pause");
    services.location.startError = new Error("Foreground service refused");

    await pressControl("Resume");

    expect(screen.getByText("Recording didn’t start")).toBeVisible();
  });

  test("reports full storage and keeps counting", async () => {
    const app = await renderRide({ meters: 1000 });
    fillStorage(app);

    await rideMeters(app, 500);

    expect(screen.getByText("Your phone’s storage is full")).toBeVisible();
    expect(screen.getByLabelText("Distance 1.5 km")).toBeVisible();
  });

  test("keeps an acknowledged storage warning off the map", async () => {
    const app = await renderRide();
    fillStorage(app);
    await rideMeters(app, 100);

    await pressControl("Got it");
    await rideMeters(app, 100);

    expect(screen.queryByText("Your phone’s storage is full")).toBeNull();
  });
});

describe("keep-awake", () => {
  test.each([
    [false, "before Start", renderRecord],
    [true, "during a ride", renderRide],
    [false, "after Finish", renderSummary],
  ])("is %s %s", async (expected, _, render) => {
    const { services } = await render();

    expect(services.keepAwake.isEnabled).toBe(expected);
  });
});

describe("Finish", () => {
  test("keeps recording if the rider cancels", async () => {
    const { services } = await renderRide();

    await pressControl("Finish");
    await pressControl("Keep riding");

    expect(screen).toHavePathname("/record");
    expect(services.location.isTracking).toBe(true);
  });

  test("warns that a short ride cannot be saved", async () => {
    await renderRide({ meters: 100 });

    await pressControl("Finish");

    expect(
      screen.getByText(/can’t be saved yet.*200 metres and 60 seconds/),
    ).toBeVisible();
  });

  test("opens Ride Summary once confirmed", async () => {
    await renderSummary();

    expect(screen).toHavePathname("/ride-summary");
  });
});

describe("the ride bar on other tabs", () => {
  test("shows the ride's time and distance", async () => {
    await renderRide({ meters: 3000 });

    await pressControl("Awards", "tab");

    expect(screen.getByText("10:00 · 3.0 km")).toBeVisible();
  });

  test("leads back to Record", async () => {
    await renderRide();
    await pressControl("Awards", "tab");

    await pressControl("Recording. Go to your ride");

    expect(screen).toHavePathname("/record");
  });

  test("shows a warning in place of the status", async () => {
    await renderRide();
    await pressControl("Awards", "tab");

    await advanceTime(31_000);

    expect(screen.getByLabelText(/^No GPS signal\./)).toBeVisible();
  });

  test("is absent without a ride", async () => {
    await renderRecord();

    await pressControl("Awards", "tab");

    expect(screen.queryByLabelText(/Go to your ride/)).toBeNull();
  });
});
