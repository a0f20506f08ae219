import { beforeEach, expect, jest, test } from "@jest/globals";
import { startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

import { systemSettings } from "@/lib/native/system-settings";

jest.mock("expo-intent-launcher", () => ({
  ActivityAction: {
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS:
      "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS",
    LOCATION_SOURCE_SETTINGS: "android.settings.LOCATION_SOURCE_SETTINGS",
  },
  startActivityAsync: jest.fn(),
}));

let openedPages;

beforeEach(() => {
  openedPages = [];
  startActivityAsync.mockImplementation(async (action) =>
    openedPages.push(action),
  );
  jest
    .spyOn(Linking, "openSettings")
    .mockImplementation(async () => openedPages.push("app"));
});

test("opens the page that is closest to the location switch", async () => {
  await systemSettings.openLocationSettings();
  expect(openedPages).toEqual(
    Platform.select({
      android: ["android.settings.LOCATION_SOURCE_SETTINGS"],
      ios: ["app"],
    }),
  );
});

test("opens the app's settings if the phone lacks that page", async () => {
  startActivityAsync.mockRejectedValue(new Error("No activity found"));
  await systemSettings.openLocationSettings();
  expect(openedPages).toEqual(["app"]);
});

test("opens battery settings on Android only", async () => {
  await systemSettings.openBatterySettings?.();
  expect(openedPages).toEqual(
    Platform.select({
      android: ["android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"],
      ios: [],
    }),
  );
});
