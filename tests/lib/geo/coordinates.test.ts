import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  offsetByMeters,
} from "@/lib/geo/coordinates";

const SYDNEY = { lat: -33.8688, lon: 151.2093 };
const MELBOURNE = { lat: -37.8136, lon: 144.9631 };

test("measures 713 km from Sydney to Melbourne", () => {
  expect(calculateDistanceMeters(SYDNEY, MELBOURNE) / 1000).toBeCloseTo(
    713.4,
    0,
  );
});

test("returns a finite distance between antipodal points", () => {
  const property = fc.property(
    fc.double({ min: -90, max: 90, noNaN: true }),
    (lat) => {
      expect(
        calculateDistanceMeters({ lat, lon: 0 }, { lat: -lat, lon: 180 }) /
          1000,
      ).toBeCloseTo(20_015, 0);
    },
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  [0, 100, 0],
  [100, 0, 90],
  [-100, 0, 270],
])(
  "gives a point %d m east and %d m north a bearing of %d degrees",
  (eastMeters, northMeters, expected) => {
    const point = offsetByMeters(SYDNEY, eastMeters, northMeters);

    expect(calculateBearingDegrees(SYDNEY, point)).toBeCloseTo(expected);
  },
);
