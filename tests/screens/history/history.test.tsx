import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { pressControl } from "@/tests/support/account-steps";
import { getRideCards, renderHistory } from "@/tests/support/history-steps";
import { renderApp } from "@/tests/support/render-app";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const RIDES = [
  createRideFixture({
    title: "Boxing Day",
    started_at: "2026-12-26T10:00+11:00",
  }),
  createRideFixture({ title: "Swim", started_at: "2027-01-08T09:01+11:00" }),
  createRideFixture({ title: "Home", started_at: "2027-01-07T17:32+11:00" }),
];

test("invites a guest to sign in", async () => {
  await renderApp({ url: "/history" });

  await pressControl("Sign in");

  expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
});

test("invites a rider with no rides to record one", async () => {
  await renderHistory([]);

  await pressControl("Record a ride");

  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test.each([
  ["km", "36.0 km"],
  ["mi", "22.4 mi"],
])("shows lifetime totals in %s", async (units, distance) => {
  await renderHistory(RIDES, { profile: { units } });

  expect(
    screen.getByLabelText(
      `All time: 3 rides, ${distance}, 951 kcal, 6.12 kg CO₂ saved`,
    ),
  ).toBeOnTheScreen();
});

test("lists rides newest first under their months", async () => {
  await renderHistory(RIDES);

  expect(
    screen
      .getAllByText(/ 202\d$| min$/)
      .map((text) => text.props.children.replace(/\s/g, " ")),
  ).toEqual([
    "January 2027",
    "Today, 9:01 am · 40 min",
    "Yesterday, 5:32 pm · 40 min",
    "December 2026",
    "Sat 26 Dec, 10:00 am · 40 min",
  ]);
});

test("mounts only the first cards of a long history", async () => {
  await renderHistory(Array.from({ length: 200 }, () => createRideFixture()));

  expect(screen.getByLabelText(/^All time: 200 rides/)).toBeOnTheScreen();
  expect(getRideCards().length).toBeLessThan(20);
});

test("reads no track until a ride is opened", async () => {
  const { services } = await renderHistory(RIDES, { url: "/" });
  const readText = jest.spyOn(services.fileStore, "readText");

  await pressControl("History", "tab");
  expect(readText).not.toHaveBeenCalled();

  await pressControl(/^Swim/);
  expect(readText).toHaveBeenCalledTimes(1);
});
