import { expect, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { advanceTime, pressControl } from "@/tests/support/account-steps";
import {
  attachRoute,
  getMapProps,
  playFixes,
  relaunchApp,
  renderRecord,
  renderSummary,
} from "@/tests/support/ride-screen-steps";

const MOUNT_LAW = /By NSW law, your phone must be in a mount/;

test("reports that it is finding GPS before the first fix", async () => {
  await renderRecord();

  expect(screen.getByText("Finding GPS…")).toBeVisible();
});

test.each([
  [5, "GPS good"],
  [80, "GPS weak"],
])("describes an accuracy of %i m as %j", async (accuracyMeters, expected) => {
  const app = await renderRecord();

  await playFixes(app, 0, { accuracyMeters });

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.getByText(`±${accuracyMeters} m`)).toBeVisible();
});

test("offers Settings after 30 s with no fix", async () => {
  await renderRecord();

  await advanceTime(30_000);

  expect(screen.getByText("No GPS")).toBeVisible();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeVisible();
});

test("describes the attached route and fits the map to it", async () => {
  await attachRoute(await renderRecord());

  expect(screen.getByText("To Luna Park")).toBeVisible();
  expect(screen.getByText("Easy · 3.0 km · 12 min")).toBeVisible();
  expect(getMapProps().camera.kind).toBe("bounds");
});

test("removes the attached route", async () => {
  await attachRoute(await renderRecord());

  await pressControl("Remove route");

  expect(screen.queryByText("To Luna Park")).toBeNull();
  expect(getMapProps().lines).toEqual([]);
});

test("reports a failed start, and starts on Try again", async () => {
  const { services } = await renderRecord();
  services.location.startError = new Error("Foreground service refused");
  await pressControl("Start");
  expect(screen.getByText("Recording didn’t start")).toBeVisible();

  services.location.startError = null;
  await pressControl("Try again");

  expect(screen.getByRole("button", { name: "Pause" })).toBeVisible();
});

test("states the phone-mount law before the first ride", async () => {
  await renderRecord();

  expect(screen.getByText(MOUNT_LAW)).toBeVisible();
});

test("does not repeat an acknowledged phone-mount law after a relaunch", async () => {
  const app = await renderRecord();
  await pressControl("Got it");

  await relaunchApp(app);
  await pressControl("Record", "tab");

  expect(screen.queryByText(MOUNT_LAW)).toBeNull();
});

test("does not repeat the phone-mount law before the second ride", async () => {
  await renderSummary();

  await pressControl("Discard");
  await pressControl("Discard ride");

  expect(screen.getByRole("button", { name: "Start" })).toBeVisible();
  expect(screen.queryByText(MOUNT_LAW)).toBeNull();
});
