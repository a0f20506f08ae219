import { expect, test } from "vitest";

import { RIDE_ORIGIN } from "@/tests/support/fix-fixtures";
import {
  PARRAMATTA,
  REDFERN_STATION,
  reportPosition,
} from "@/tests/support/planner-fixtures";
import { findRoutesTo, launchPlanner } from "@/tests/support/planner-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

function getCamera({ plannerCamera }) {
  return plannerCamera.store.getState().camera;
}

function expectCenter(core, { lat, lon }) {
  expect(getCamera(core).center).toEqual({ lat, lon });
}

test("centres on the first fix and ignores later ones", async () => {
  const { core, services } = await launchPlanner();

  reportPosition(services, { origin: REDFERN_STATION });

  expectCenter(core, RIDE_ORIGIN);
});

test("ignores a first fix that arrives after a pan", async () => {
  const { core, services } = await launchPlanner({ hasPosition: false });
  core.plannerCamera.releaseCamera();

  reportPosition(services);

  expect(getCamera(core)).toBeNull();
});

test("recentres on the latest position", async () => {
  const { core, services } = await launchPlanner();
  reportPosition(services, { origin: REDFERN_STATION });

  core.plannerCamera.recenterMap();

  expectCenter(core, REDFERN_STATION);
});

test("centres on a chosen place", async () => {
  const { core, planner } = await launchPlanner();

  planner.choosePlace(PARRAMATTA);

  expectCenter(core, PARRAMATTA);
});

test("does not move for a pin", async () => {
  const { core, planner } = await launchPlanner();

  planner.dropPin(PARRAMATTA);

  expect(getCamera(core)).toBeNull();
});

test("fits the routes", async () => {
  const { core, planner } = await launchPlanner();

  await findRoutesTo(planner);

  expect(getCamera(core).bounds).toEqual({
    south: -33.88,
    west: 151.003,
    north: -33.815,
    east: 151.2069,
  });
});

test("fits the routes again when an option is chosen after a pan", async () => {
  const { core, planner } = await launchPlanner();
  await findRoutesTo(planner);
  core.plannerCamera.releaseCamera();

  planner.chooseOption("direct-id");

  expect(getCamera(core).kind).toBe("bounds");
});

test("returns to the rider when the form closes", async () => {
  const { core, planner } = await launchPlanner();
  planner.choosePlace(PARRAMATTA);

  planner.goBack();

  expectCenter(core, RIDE_ORIGIN);
});
