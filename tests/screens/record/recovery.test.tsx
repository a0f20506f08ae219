import { expect, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { enterText, pressControl } from "@/tests/support/account-steps";
import {
  relaunchApp,
  renderRide,
  renderSummary,
} from "@/tests/support/ride-screen-steps";

test("prompts with the distance and route of an unfinished ride", async () => {
  await relaunchApp(await renderRide({ meters: 1000, hasRoute: true }));

  expect(screen.getByText("You have an unfinished ride")).toBeVisible();
  expect(screen.getByLabelText("Distance 1.0 km")).toBeVisible();
  expect(screen.getByText("To Luna Park")).toBeVisible();
});

test("restarts tracking and opens Record on Resume", async () => {
  const { services } = await relaunchApp(await renderRide());

  await pressControl("Resume");

  expect(screen.getByRole("button", { name: "Pause" })).toBeVisible();
  expect(services.location.isTracking).toBe(true);
});

test("opens Ride Summary on Finish", async () => {
  await relaunchApp(await renderRide({ meters: 1000 }));

  await pressControl("Finish");

  expect(screen).toHavePathname("/ride-summary");
  expect(screen.getByLabelText("Distance 1.0 km")).toBeVisible();
});

test("keeps the ride reachable after the prompt is closed", async () => {
  await relaunchApp(await renderRide());

  await pressControl("Close");
  await pressControl("Unfinished ride. Go to your ride");

  expect(screen.getByRole("button", { name: "Resume" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Finish" })).toBeVisible();
});

test("asks again for a one-time permission that expired with the process", async () => {
  const { services } = await relaunchApp(await renderRide(), "not-asked");
  await pressControl("Resume");

  await pressControl("Allow location");

  expect(services.location.isTracking).toBe(true);
});

test("reopens Ride Summary with the edited title", async () => {
  const app = await renderSummary();
  await enterText("Ride title", "Coffee run");

  await relaunchApp(app);

  expect(screen).toHavePathname("/ride-summary");
  expect(screen.getByDisplayValue("Coffee run")).toBeVisible();
});

test("launches normally after the ride is saved", async () => {
  const app = await renderSummary();
  await pressControl("Save ride");

  await relaunchApp(app);

  expect(screen).toHavePathname("/");
  expect(screen.queryByText("You have an unfinished ride")).toBeNull();
});
