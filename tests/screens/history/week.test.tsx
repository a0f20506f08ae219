import { expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";

import {
  advanceTime,
  enterText,
  pressControl,
} from "@/tests/support/account-steps";
import { renderHistory } from "@/tests/support/history-steps";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const NEXT_MONDAY_MS = Date.parse("2027-01-11T00:00+11:00");

function renderWeek(profile = undefined) {
  const rides = ["2026-12-29T08:00+11:00", "2027-01-05T08:00+11:00"].map(
    (started_at) => createRideFixture({ started_at }),
  );
  return renderHistory(rides, { profile });
}

async function submitGoal(text) {
  await pressControl("Set a weekly goal");
  await enterText("Distance each week", text);
  await pressControl("Save goal");
}

test("shows the days ridden and the streak", async () => {
  await renderWeek();

  expect(screen.getByLabelText("Tuesday 12.0 km")).toBeOnTheScreen();
  expect(screen.getByText("2-week streak")).toBeOnTheScreen();
});

test("saves a goal typed with a decimal comma", async () => {
  const { services } = await renderWeek();

  await submitGoal("32,5");

  expect(screen.getByText("20.5 km to go")).toBeOnTheScreen();
  expect(services.http.getAccount().profile.weekly_goal_m).toBe(32_500);
});

test("saves a preset in miles", async () => {
  await renderWeek({ units: "mi" });

  await pressControl("Set a weekly goal");
  await pressControl("30 mi", "radio");
  await pressControl("Save goal");

  expect(
    screen.getByRole("button", { name: /^7.5 mi of 30 mi/ }),
  ).toBeOnTheScreen();
});

test("names the limits for a goal outside them", async () => {
  await renderWeek();

  await submitGoal("5000");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Choose a goal from 1 to 2,000 km.",
  );
});

test("keeps the typed goal if storage is full", async () => {
  const { services } = await renderWeek();
  jest
    .spyOn(services.keyValueStore, "setItem")
    .mockRejectedValue(new Error("Storage is full"));

  await submitGoal("40");

  expect(screen.getByText("Couldn’t save to this phone")).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance each week")).toHaveDisplayValue("40");
});

test.each([
  [12_000, "Goal reached"],
  [12_040, "40 m to go"],
])("after 12 km, a goal of %i m shows %j", async (weekly_goal_m, expected) => {
  await renderWeek({ weekly_goal_m });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("removes the goal", async () => {
  await renderWeek({ weekly_goal_m: 30_000 });

  await pressControl(/Change weekly goal/);
  await pressControl("Remove");

  expect(
    screen.getByRole("button", { name: "Set a weekly goal" }),
  ).toBeOnTheScreen();
});

test("starts a new week while the screen stays open", async () => {
  const { services } = await renderWeek();

  services.clock.timeMs = NEXT_MONDAY_MS;
  await advanceTime(30_000);

  expect(
    screen.getByText("Ride this week to keep your streak going."),
  ).toBeOnTheScreen();
});

test("shows the new week on returning to the foreground", async () => {
  const { services } = await renderWeek();
  act(() => services.lifecycle.setValue(false));

  services.clock.timeMs = NEXT_MONDAY_MS;
  act(() => services.lifecycle.setValue(true));
  await advanceTime();

  expect(screen.getByLabelText("No rides this week")).toBeOnTheScreen();
});
