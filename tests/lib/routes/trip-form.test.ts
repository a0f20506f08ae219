import { expect, test, vi } from "vitest";

import { selectDestinationName, selectView } from "@/lib/routes/planner-state";
import { CURRENT_LOCATION, getEndpointText } from "@/lib/routes/trip";
import { rideFor } from "@/tests/support/fix-fixtures";
import { PARRAMATTA, REDFERN_STATION } from "@/tests/support/planner-fixtures";
import { findRoutesTo, launchPlanner } from "@/tests/support/planner-steps";
import { signIn } from "@/tests/support/sign-in";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

function getFieldTexts(planner) {
  const { start, destination } = planner.store.getState().trip;
  return [start, destination].map(getEndpointText);
}

function getView(planner) {
  return selectView(planner.store.getState());
}

test.each([
  ["always", "Current location"],
  ["not-asked", "Current location"],
  ["denied", ""],
  ["switched-off", ""],
  ["approximate", ""],
])("with permission %s, the start defaults to %j", async (permission, text) => {
  const { planner } = await launchPlanner({ permission });

  planner.editEndpoint("destination");

  expect(getFieldTexts(planner)).toEqual([text, ""]);
});

test("choosing a destination closes the keyboard and does not search", async () => {
  const { planner } = await launchPlanner();
  planner.editEndpoint("destination");

  planner.choosePlace(PARRAMATTA);

  expect(planner.store.getState()).toMatchObject({
    isEditing: false,
    search: null,
  });
});

test("choosing a destination moves the keyboard to a blank start", async () => {
  const { planner } = await launchPlanner({ permission: "denied" });

  planner.choosePlace(PARRAMATTA);

  expect(planner.store.getState()).toMatchObject({
    activeEndpoint: "start",
    isEditing: true,
  });
});

test("granting location in the system settings fills a blank start", async () => {
  const { planner, services } = await launchPlanner({ permission: "denied" });
  planner.choosePlace(PARRAMATTA);

  services.location.setPermission("while-using");
  await vi.advanceTimersByTimeAsync(5000);

  expect(getFieldTexts(planner)).toEqual(["Current location", "Parramatta"]);
});

test("swap exchanges the endpoints", async () => {
  const { planner } = await launchPlanner();
  planner.choosePlace(PARRAMATTA);

  planner.swapEndpoints();

  expect(getFieldTexts(planner)).toEqual(["Parramatta", "Current location"]);
});

test("a pin fills the start while the start is active", async () => {
  const { planner } = await launchPlanner();
  planner.choosePlace(PARRAMATTA);
  planner.editEndpoint("start");

  planner.dropPin(REDFERN_STATION);

  expect(getFieldTexts(planner)).toEqual(["Dropped pin", "Parramatta"]);
});

test("a pin on the results reopens the form with a new destination", async () => {
  const { planner } = await launchPlanner();
  await findRoutesTo(planner);

  planner.dropPin(REDFERN_STATION);

  expect(getView(planner)).toBe("form");
  expect(getFieldTexts(planner)).toEqual(["Current location", "Dropped pin"]);
});

test("editing a shortcut leaves the trip unchanged", async () => {
  const { planner } = await launchPlanner();
  planner.choosePlace(PARRAMATTA);

  planner.editShortcut("home");
  planner.choosePlace(REDFERN_STATION);

  expect(getView(planner)).toBe("form");
  expect(getFieldTexts(planner)).toEqual(["Current location", "Parramatta"]);
});

test("a guest's results survive sign-in", async () => {
  const { core, planner } = await launchPlanner();
  await findRoutesTo(planner);

  await signIn(core);

  expect(getView(planner)).toBe("results");
});

test("sign-out clears the rider's trip", async () => {
  const { core, planner } = await launchPlanner();
  await signIn(core);
  await findRoutesTo(planner);

  await core.session.signOut();

  expect(getFieldTexts(planner)).toEqual(["Current location", ""]);
});

test("finishing a ride closes the results", async () => {
  const { core, planner, services } = await launchPlanner();
  await signIn(core);
  await findRoutesTo(planner);
  await core.recorder.startRide();
  await rideFor(services, 90);

  await core.recorder.finishRide();

  expect(getView(planner)).toBe("idle");
});

test.each([
  ["a suggestion", "Parramatta", (planner) => planner.choosePlace(PARRAMATTA)],
  ["a pin", undefined, (planner) => planner.dropPin(PARRAMATTA)],
  [
    "the current location",
    undefined,
    (planner) => planner.chooseEndpoint(CURRENT_LOCATION),
  ],
])("the destination name of %s is %j", async (_, expected, setDestination) => {
  const { planner } = await launchPlanner();

  setDestination(planner);

  expect(selectDestinationName(planner.store.getState())).toBe(expected);
});
