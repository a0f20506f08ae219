import { expect, test } from "vitest";

import {
  formatCalories,
  formatCo2,
  formatDistance,
  formatElevation,
  formatShortDistance,
  formatSpeed,
} from "@/lib/format/measurements";

test.each([
  [12_000, "km", "12.0 km"],
  [12_000, "mi", "7.5 mi"],
  [1_204_400, "km", "1,204 km"],
])("formats a distance of %d m in %s as %s", (meters, units, expected) => {
  expect(formatDistance(meters, units).text).toBe(expected);
});

test.each([
  [4, "km", "4 m"],
  [183, "km", "180 m"],
  [996, "km", "1.0 km"],
  [91, "mi", "300 ft"],
  [400, "mi", "0.2 mi"],
])(
  "formats a short distance of %d m in %s as %s",
  (meters, units, expected) => {
    expect(formatShortDistance(meters, units).text).toBe(expected);
  },
);

test("formats an elevation just below sea level without a sign", () => {
  expect(formatElevation(-0.2, "km").text).toBe("0 m");
});

test("converts a speed to miles per hour", () => {
  expect(formatSpeed(18, "mi").text).toBe("11.2 mph");
});

test("groups the thousands of calories", () => {
  expect(formatCalories(12_860).text).toBe("12,860 kcal");
});

test.each([
  [2040, "2.04 kg"],
  [120_400, "120 kg"],
])("formats %d g of CO2 as %s", (grams, expected) => {
  expect(formatCo2(grams).text).toBe(expected);
});
