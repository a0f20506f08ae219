import { describe, expect, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { advanceTime, pressControl } from "@/tests/support/account-steps";
import {
  changePermission,
  renderRecord,
  renderRide,
} from "@/tests/support/ride-screen-steps";

describe("before the first request", () => {
  test("discloses the use of location and does not ask by itself", async () => {
    const { services } = await renderRecord({ permission: "not-asked" });

    expect(screen.getByText(/precise location to map your ride/)).toBeVisible();
    expect(screen.getByText(/when the app is closed/)).toBeVisible();
    expect(screen.getByText(/stops when you tap Finish/)).toBeVisible();
    expect(screen.getByText(/goes to our server/)).toBeVisible();
    expect(services.location.requestCount).toBe(0);
  });

  test("enables Start once the rider grants permission", async () => {
    await renderRecord({ permission: "not-asked" });

    await pressControl("Continue");

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  test("leaves for Routes without asking on Not now", async () => {
    const { services } = await renderRecord({ permission: "not-asked" });

    await pressControl("Not now");

    expect(screen).toHavePathname("/");
    expect(services.location.requestCount).toBe(0);
  });
});

describe("a rider who has not seen the disclosure", () => {
  async function pressFirstStart() {
    const app = await renderRecord({ hasAcceptedDisclosure: false });
    await pressControl("Start");
    return app;
  }

  test("sees it on Start, before anything is recorded", async () => {
    const { services } = await pressFirstStart();

    expect(screen.getByText(/goes to our server/)).toBeVisible();
    expect(services.location.isTracking).toBe(false);
  });

  test.each([
    ["Continue", true],
    ["Not now", false],
  ])("presses %s, and tracking is %s", async (buttonName, expected) => {
    const { services } = await pressFirstStart();

    await pressControl(buttonName);

    expect(services.location.isTracking).toBe(expected);
  });

  test("sees it only once if they grant location on Record", async () => {
    const { services } = await renderRecord({
      permission: "not-asked",
      hasAcceptedDisclosure: false,
    });
    await pressControl("Continue");

    await pressControl("Start");

    expect(services.location.isTracking).toBe(true);
  });
});

describe.each([
  ["denied", "Location not allowed", "app"],
  ["approximate", "Precise location is off", "app"],
  ["switched-off", "Location is switched off", "location"],
])("with permission %s", (permission, expectedStatus, expectedPage) => {
  test("explains why Start is disabled", async () => {
    await renderRecord({ permission });

    expect(screen.getByText(expectedStatus)).toBeVisible();
    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });

  test("opens the settings page that fixes it", async () => {
    const { services } = await renderRecord({ permission });

    await pressControl("Open Settings");

    expect(services.systemSettings.openedPages).toEqual([expectedPage]);
  });

  test("warns during a ride and keeps the dashboard", async () => {
    const app = await renderRide();

    await changePermission(app, permission);

    expect(screen.getByText(expectedStatus)).toBeVisible();
    expect(screen.getByRole("button", { name: "Finish" })).toBeEnabled();
  });
});

test("enables Start on return from Settings", async () => {
  const app = await renderRecord({ permission: "denied" });

  await changePermission(app, "always");

  expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
});

test("enables Start when quick settings switch location on", async () => {
  const { services } = await renderRecord({ permission: "switched-off" });

  services.location.setPermission("always");
  await advanceTime(5000);

  expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
});

describe("with permission while-using", () => {
  const WARNING = "Recording may stop in the background";

  test("warns and allows Start", async () => {
    await renderRecord({ permission: "while-using" });

    expect(screen.getByText(WARNING)).toBeVisible();
    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });

  test("shows the disclosure before the background request", async () => {
    const { services } = await renderRecord({ permission: "while-using" });

    await pressControl("Allow always");

    expect(screen.getByText(/when the app is closed/)).toBeVisible();
    expect(services.location.requestCount).toBe(0);
  });

  test("removes the warning once the rider allows always", async () => {
    await renderRecord({ permission: "while-using" });

    await pressControl("Allow always");
    await pressControl("Continue");

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
