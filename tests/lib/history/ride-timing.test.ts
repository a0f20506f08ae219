import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { createRideTiming, getElapsedSeconds } from "@/lib/history/ride-timing";
import {
  calculateSpeedSeries,
  calculateTopSpeedKmh,
} from "@/lib/history/speed-series";
import { calculateSplits } from "@/lib/history/splits";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the timing of a ride made of `[meters, seconds]` steps. */
function createTiming(steps) {
  const distance_offsets_m = [0];
  const moving_offsets_s = [0];
  for (const [meters, seconds] of steps) {
    distance_offsets_m.push(distance_offsets_m.at(-1) + meters);
    moving_offsets_s.push(moving_offsets_s.at(-1) + seconds);
  }
  return createRideTiming({
    distance_offsets_m,
    moving_offsets_s,
    distance_m: Math.round(distance_offsets_m.at(-1)),
    moving_seconds: Math.round(moving_offsets_s.at(-1)),
  });
}

const PAUSE = [0, 0];
const movingStep = fc.tuple(
  fc.integer({ min: 10, max: 9000 }).map((tenths) => tenths / 10),
  fc.integer({ min: 10, max: 2000 }).map((tenths) => tenths / 10),
);
const randomTiming = fc
  .tuple(
    movingStep,
    fc.array(fc.oneof(movingStep, fc.constant(PAUSE)), { size: "medium" }),
  )
  .map(([firstStep, steps]) => createTiming([firstStep, ...steps]));

function checkTimings(assertTiming) {
  fc.assert(fc.property(randomTiming, assertTiming), { seed: 6, numRuns: 300 });
}

describe("splits", () => {
  test.each(["km", "mi"])(
    "in %s add up to the ride's distance and moving time",
    (units) => {
      checkTimings((timing) => {
        const splits = calculateSplits(timing, units);

        expect(
          sumValues(splits.map((split) => split.distanceMeters)),
        ).toBeCloseTo(timing.distanceMeters, 6);
        expect(sumValues(splits.map((split) => split.movingSeconds))).toBe(
          timing.movingSeconds,
        );
      });
    },
  );

  test("take whole seconds and never a negative time", () => {
    checkTimings((timing) => {
      for (const { movingSeconds } of calculateSplits(timing, "km")) {
        expect(movingSeconds).toBe(Math.abs(Math.round(movingSeconds)));
      }
    });
  });

  test("interpolate a boundary between two points, and keep the remainder", () => {
    const timing = createTiming([[500, 100], PAUSE, [1000, 100]]);

    expect(calculateSplits(timing, "km")).toEqual([
      {
        endMeters: 1000,
        distanceMeters: 1000,
        movingSeconds: 150,
        speedKmh: 24,
      },
      { endMeters: 1500, distanceMeters: 500, movingSeconds: 50, speedKmh: 36 },
    ]);
  });

  test.each([
    [200, [200]],
    [2000, [1000, 1000]],
    [2049, [1000, 1049]],
    [2051, [1000, 1000, 51]],
  ])("divide %i m into %j", (meters, expected) => {
    const splits = calculateSplits(createTiming([[meters, 400]]), "km");

    expect(splits.map((split) => split.distanceMeters)).toEqual(expected);
  });
});

describe("speed", () => {
  test("the series follows a change of speed and ignores a pause", () => {
    const timing = createTiming([[200, 40], PAUSE, [200, 20]]);

    expect(
      calculateSpeedSeries(timing).map((sample) => sample.speedKmh),
    ).toEqual([18, 18, 36, 36]);
  });

  test("the series of a 24-hour ride has 60 samples", () => {
    const timing = createTiming(Array(86_400).fill([5, 1]));

    expect(calculateSpeedSeries(timing)).toHaveLength(60);
  });

  test("the top speed averages one fast fix over 10 s", () => {
    const steadySteps = Array(30).fill([5, 1]);
    const timing = createTiming([...steadySteps, [15, 1], ...steadySteps]);

    expect(calculateTopSpeedKmh(timing)).toBe(21.6);
  });
});

test.each([
  ["absent", undefined],
  ["null", null],
  ["all zero", [0, 0, 0]],
  ["decreasing", [0, 9, 5]],
])(
  "a ride whose moving offsets are %s has no timing",
  (_name, moving_offsets_s) => {
    expect(
      createRideTiming(createRideFixture({ pointCount: 3, moving_offsets_s })),
    ).toBeNull();
  },
);

test.each([
  ["is the stored value", { elapsed_seconds: 2500 }, 2500],
  [
    "falls back to the time from start to end",
    { ended_at: "2027-01-04T22:00:00.000Z" },
    3600,
  ],
  [
    "is the moving time if the ride ends before it starts",
    { ended_at: "2027-01-04T20:00:00.000Z" },
    2400,
  ],
])("elapsed time %s", (_name, overrides, expected) => {
  expect(
    getElapsedSeconds(
      createRideFixture({ elapsed_seconds: null, ...overrides }),
    ),
  ).toBe(expected);
});
