import { expect, test } from "vitest";

import { findPersonalBests } from "@/lib/history/personal-bests";
import { createRideFixture } from "@/tests/support/ride-fixtures";

function createRide(id, distance_m, moving_seconds) {
  return createRideFixture({ id, distance_m, moving_seconds });
}

function findHolders(rides) {
  return Object.fromEntries(
    findPersonalBests(rides).map((best) => [best.field, best.rideId]),
  );
}

test("a single ride holds no record", () => {
  expect(findPersonalBests([createRide("only", 12_000, 2400)])).toEqual([]);
});

test("each record has its own holder", () => {
  const rides = [
    createRide("fast", 5000, 600),
    createRide("far", 30_000, 5000),
    createRide("slow", 20_000, 7000),
  ];

  expect(findHolders(rides)).toEqual({
    distance_m: "far",
    moving_seconds: "slow",
    avg_speed_kmh: "fast",
  });
});

test("a ride under 5 km cannot hold the speed record", () => {
  const rides = [
    createRide("sprint", 4999, 400),
    createRide("fast", 6000, 1000),
    createRide("slow", 6000, 2000),
  ];

  expect(findHolders(rides).avg_speed_kmh).toBe("fast");
});

test("the earlier ride wins a tie", () => {
  const rides = [
    createRide("later", 6000, 1000),
    createRide("earlier", 6000, 1000),
  ];

  expect(findHolders(rides).distance_m).toBe("earlier");
});

test("a record includes the next best value", () => {
  const rides = [
    createRide("a", 7000, 900),
    createRide("b", 9000, 900),
    createRide("c", 8000, 900),
  ];

  expect(findPersonalBests(rides)).toContainEqual({
    field: "distance_m",
    rideId: "b",
    value: 9000,
    nextBestValue: 8000,
  });
});
