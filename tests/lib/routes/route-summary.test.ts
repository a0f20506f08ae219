import { expect, test } from "vitest";

import { calculateRoadMix } from "@/lib/routes/road-mix";
import {
  describeClimb,
  describeOption,
  describeWarning,
  listCardWarnings,
} from "@/lib/routes/route-text";
import {
  createOptionFixture,
  createWarningFixture,
} from "@/tests/support/planner-fixtures";

const OPTION_WITH_WARNINGS = createOptionFixture("easy", {
  warnings: ["steps", "walk", "unsealed", "busy_road"].map((kind) =>
    createWarningFixture(kind),
  ),
});

test("the road mix totals each road type in display order", () => {
  const road_segments = [
    { road_type: "busy", distance_m: 100 },
    { road_type: "cycleway", distance_m: 900 },
    { road_type: "busy", distance_m: 50 },
  ];

  expect(calculateRoadMix({ road_segments })).toEqual([
    { roadType: "cycleway", distanceMeters: 900 },
    { roadType: "busy", distanceMeters: 150 },
  ]);
});

test("a card lists its warnings, most serious first", () => {
  expect(listCardWarnings(OPTION_WITH_WARNINGS, "km")).toEqual([
    "Busy road 300 m",
    "Unsealed 300 m",
    "Walk 300 m",
    "Steps",
  ]);
});

test("a narrow card omits lengths but no warning", () => {
  expect(listCardWarnings(OPTION_WITH_WARNINGS, "mi", 1)).toEqual([
    "Busy road 0.2 mi",
    "Unsealed",
    "Walk",
    "Steps",
  ]);
});

test.each([
  [5, "Short walk"],
  [25, "Short walk"],
  [30, "Walk 30 m"],
])("a card describes a walk of %i m as %j", (distance_m, expected) => {
  const warnings = [createWarningFixture("walk", { distance_m })];

  expect(listCardWarnings({ warnings }, "km")).toEqual([expected]);
});

test("a card with no warnings tells a screen reader so", () => {
  const option = createOptionFixture("easy", { warnings: [] });

  expect(describeOption(option, "km", false)).toMatch(
    /No riding on busy roads$/,
  );
});

test.each([
  [185, "km", "185 m climb"],
  [185, "mi", "607 ft climb"],
  [0, "km", "0 m climb"],
  [null, "km", null],
])("ascent_m=%s in %s is described as %j", (ascent_m, units, expected) => {
  expect(describeClimb({ ascent_m }, units)).toBe(expected);
});

test.each([
  ["busy_road", 3, "Busy road for 300 m"],
  ["steps", 1, "Carry your bike on a flight of steps"],
  ["uncontrolled_crossing", 4, "Cross 4 busy roads with no lights"],
])("a %s warning with count=%i reads %j", (kind, count, expected) => {
  const warning = createWarningFixture(kind, { count });

  expect(describeWarning(warning, "km")).toBe(expected);
});
