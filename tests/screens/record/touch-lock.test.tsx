import { expect, test } from "@jest/globals";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { advanceTime, pressControl } from "@/tests/support/account-steps";
import {
  getMapProps,
  pressAndroidBack,
  renderRide,
  rideMeters,
} from "@/tests/support/ride-screen-steps";

async function renderLockedRide() {
  const app = await renderRide({ meters: 500, hasRoute: true });
  await pressControl("Lock screen");
  return app;
}

function queryUnlockButton() {
  return screen.queryByRole("button", { name: "Unlock screen" });
}

test("leaves Unlock as the only control, even with a warning showing", async () => {
  await renderLockedRide();

  await advanceTime(31_000);

  expect(screen.getByText("No GPS signal")).toBeVisible();
  expect(screen.getByRole("button")).toHaveAccessibleName("Unlock screen");
  expect(screen.queryAllByRole("tab")).toHaveLength(0);
});

test("keeps the figures, the turn and the map current", async () => {
  const app = await renderLockedRide();
  const previousCamera = getMapProps().camera;

  await rideMeters(app, 300);

  expect(screen.getByLabelText("Distance 0.8 km")).toBeVisible();
  expect(screen.getByText("200 m")).toBeVisible();
  expect(getMapProps().camera).not.toEqual(previousCamera);
});

test("stays locked after a short touch", async () => {
  await renderLockedRide();

  fireEvent(queryUnlockButton(), "pressIn");
  await advanceTime(700);
  fireEvent(queryUnlockButton(), "pressOut");
  await advanceTime(1000);

  expect(queryUnlockButton()).toBeVisible();
});

test("restores the controls and the tabs after a hold", async () => {
  await renderLockedRide();

  fireEvent(queryUnlockButton(), "pressIn");
  await advanceTime(800);

  expect(screen.getByRole("button", { name: "Finish" })).toBeVisible();
  expect(screen.getAllByRole("tab")).toHaveLength(5);
});

test.each(["accessibilityTap", "accessibilityAction"])(
  "unlocks with no hold on a screen reader's %s",
  async (eventName) => {
    await renderLockedRide();

    fireEvent(queryUnlockButton(), eventName);

    expect(queryUnlockButton()).toBeNull();
  },
);

test("unlocks when a link opens another tab", async () => {
  await renderLockedRide();

  act(() => router.navigate("/awards"));
  await pressControl("Record", "tab");

  expect(queryUnlockButton()).toBeNull();
});

if (Platform.OS === "android") {
  test("ignores the back button", async () => {
    await renderLockedRide();

    await pressAndroidBack();

    expect(screen).toHavePathname("/record");
  });

  test("lets the back button leave an unlocked ride, which keeps recording", async () => {
    const { services } = await renderRide();

    await pressAndroidBack();

    expect(screen).toHavePathname("/");
    expect(services.location.isTracking).toBe(true);
  });
}
