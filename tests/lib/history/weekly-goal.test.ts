import fc from "fast-check";
import { expect, test } from "vitest";

import { formatCompactDistance } from "@/lib/history/compact-distance";
import { parseWeeklyGoal } from "@/lib/history/weekly-goal";

test.each([
  ["30", "km", 30_000],
  ["32,5", "km", 32_500],
  [" 32.5 KM ", "km", 32_500],
  ["50k", "km", 50_000],
  ["1,000", "km", 1_000_000],
  ["20", "mi", 32_187],
  ["1", "mi", 1609],
  ["20 miles", "km", 32_187],
  ["30 km", "mi", 30_000],
])("parses %j with units %s as %i m", (text, units, goalMeters) => {
  expect(parseWeeklyGoal(text, units)).toEqual({ goalMeters });
});

test.each(["", "far", "1e3", "3 rides", "1.2.3"])(
  "rejects %j as not a distance",
  (text) => {
    expect(parseWeeklyGoal(text, "km")).toEqual({ error: "notNumber" });
  },
);

test.each(["0", "0,5", "-5", "2001", "9".repeat(30)])(
  "rejects %j as out of range",
  (text) => {
    expect(parseWeeklyGoal(text, "km")).toEqual({ error: "outOfRange" });
  },
);

test.each(["km", "mi"])("a goal in %s is shown as it was typed", (units) => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 9999 }), (tenths) => {
      const text = String(tenths / 10);
      const { goalMeters } = parseWeeklyGoal(text, units);

      expect(formatCompactDistance(goalMeters, units).value).toBe(text);
    }),
    { seed: 6 },
  );
});
