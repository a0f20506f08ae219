import { expect, test } from "vitest";

import { calculateDistanceMeters } from "@/lib/geo/coordinates";
import {
  getLengthMeters,
  interpolatePoint,
  measureLine,
} from "@/lib/geo/measured-line";
import { getPointAt } from "@/tests/support/recording-steps";

const line = measureLine([
  getPointAt(0, 0),
  getPointAt(0, 100),
  getPointAt(0, 100),
  getPointAt(50, 100),
]);

test("the length is the sum of the edges", () => {
  expect(getLengthMeters(line)).toBeCloseTo(150, 1);
});

test.each([
  [-10, 0, 0],
  [40, 0, 40],
  [100, 0, 100],
  [120, 20, 100],
  [999, 50, 100],
])(
  "the point at %d m is %d m east and %d m north",
  (offsetMeters, eastMeters, northMeters) => {
    expect(
      calculateDistanceMeters(
        interpolatePoint(line, offsetMeters),
        getPointAt(eastMeters, northMeters),
      ),
    ).toBeLessThan(0.1);
  },
);
