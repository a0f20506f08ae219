import { expect, test } from "vitest";

import {
  calculateRideMetrics,
  isLongEnoughToSave,
} from "@/lib/rides/ride-metrics";

test.each([
  [15_999, 400],
  [16_000, 680],
  [18_999, 680],
  [19_000, 800],
  [22_000, 800],
  [22_001, 1000],
])("%d m in an hour at 100 kg burns %d kcal", (distance_m, kcal) => {
  expect(
    calculateRideMetrics({ distance_m, moving_seconds: 3600 }, 100),
  ).toMatchObject({ kcal, is_weight_assumed: false });
});

test("assumes 70 kg without a weight", () => {
  expect(
    calculateRideMetrics({ distance_m: 10_000, moving_seconds: 3600 }, null),
  ).toMatchObject({ kcal: 280, is_weight_assumed: true });
});

test("saves 170 g of CO₂ a kilometre, to the nearest gram", () => {
  expect(
    calculateRideMetrics({ distance_m: 1234, moving_seconds: 300 }, 70)
      .co2_saved_g,
  ).toBe(210);
});

test("a ride with no movement has zero for every figure", () => {
  expect(
    calculateRideMetrics({ distance_m: 0, moving_seconds: 0 }, 70),
  ).toMatchObject({ avg_speed_kmh: 0, kcal: 0, co2_saved_g: 0 });
});

test.each([
  [200, 60, true],
  [199, 60, false],
  [200, 59, false],
])(
  "%d m in %d s is long enough to save: %s",
  (distance_m, moving_seconds, expected) => {
    expect(isLongEnoughToSave({ distance_m, moving_seconds })).toBe(expected);
  },
);
