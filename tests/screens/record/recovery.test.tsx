import { expect, it } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { enterText, pressControl } from "../../support/account-steps";
import {
  relaunchApp,
  renderRide,
  renderSummary,
} from "../../support/ride-screen-steps";

it("prompts with the distance and route of an unfinished ride", async () => {
  await relaunchApp(await renderRide({ meters: 1000, hasRoute: true }));

  expect(screen.getByText("You have an unfinished ride")).toBeVisible();
  expect(screen.getByLabelText("Distance 1.0 km")).toBeVisible();
  expect(screen.getByText("To Luna Park")).toBeVisible();
});

it("restarts tracking and opens Record on Resume", async () => {
  const { services } = await relaunchApp(await renderRide());

  await pressControl("Resume");

  expect(screen.getByRole("button", { name: "Pause" })).toBeVisible();
  expect(services.location.isTracking).toBe(true);
});

it("opens Ride Summary on Finish", async () => {
  await relaunchApp(await renderRide({ meters: 1000 }));

  await pressControl("Finish");

  expect(screen).toHavePathname("/ride-summary");
  expect(screen.getByLabelText("Distance 1.0 km")).toBeVisible();
});

it("keeps the ride reachable after the prompt is closed", async () => {
  await relaunchApp(await renderRide());

  await pressControl("Close");
  await pressControl("Unfinished ride. Go to your ride");

  expect(screen.getByRole("button", { name: "Resume" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Finish" })).toBeVisible();
});

it("asks again for a one-time permission that expired with the process", async () => {
  const { services } = await relaunchApp(await renderRide(), "not-asked");
  await pressControl("Resume");

  await pressControl("Allow location");

  expect(services.location.isTracking).toBe(true);
});

it("reopens Ride Summary with the edited title", async () => {
  const app = await renderSummary();
  await enterText("Ride title", "Coffee run");

  await relaunchApp(app);

  expect(screen).toHavePathname("/ride-summary");
  expect(screen.getByDisplayValue("Coffee run")).toBeVisible();
});

it("launches normally after the ride is saved", async () => {
  const app = await renderSummary();
  await pressControl("Save ride");

  await relaunchApp(app);

  expect(screen).toHavePathname("/");
  expect(screen.queryByText("You have an unfinished ride")).toBeNull();
});
