import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  calculateBounds,
  calculateDistanceMeters,
} from "@/lib/geo/coordinates";
import {
  DEFAULT_CAMERA,
  fitCameraToPoints,
  NO_PADDING,
} from "@/lib/map/cameras";
import {
  calculateScreenCenter,
  projectToScreen,
  unprojectFromScreen,
} from "@/lib/map/screen-projection";
import { calculateViewport, MAX_ZOOM } from "@/lib/map/viewport";

import { createRangeArbitrary, locationArbitrary } from "./arbitraries";

const SIZE = { width: 390, height: 760 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const PARRAMATTA = { lat: -33.82, lon: 151 };

function projectFittedPoints(points, padding) {
  const viewport = calculateViewport(fitCameraToPoints(points), SIZE, padding);
  const screenCenter = calculateScreenCenter(SIZE, padding);
  return points.map((point) => projectToScreen(point, viewport, screenCenter));
}

function measureSpanMeters(camera, padding = NO_PADDING) {
  const viewport = calculateViewport(camera, SIZE, padding);
  const screenCenter = calculateScreenCenter(SIZE, padding);
  const [left, right] = [0, SIZE.width].map((x) =>
    unprojectFromScreen({ x, y: screenCenter.y }, viewport, screenCenter),
  );
  return calculateDistanceMeters(left, right);
}

test("a centred camera shows spanMeters across the map's width", () => {
  fc.assert(
    fc.property(
      locationArbitrary,
      createRangeArbitrary(200, 100_000),
      (center, spanMeters) => {
        const camera = { kind: "center", center, spanMeters };

        expect(measureSpanMeters(camera) / spanMeters).toBeCloseTo(1, 3);
      },
    ),
  );
});

test("a fitted camera keeps every point 40 points inside the padded area", () => {
  fc.assert(
    fc.property(
      fc.array(locationArbitrary, { minLength: 1 }),
      fc.record({ top: fc.nat(150), bottom: fc.nat(450) }),
      (points, padding) => {
        for (const { x, y } of projectFittedPoints(points, padding)) {
          const margin = Math.min(
            x,
            SIZE.width - x,
            y - padding.top,
            SIZE.height - padding.bottom - y,
          );
          expect(margin).toBeGreaterThan(39.99);
        }
      },
    ),
  );
});

test("a fitted camera fills the width with a wide route", () => {
  const [west, east] = projectFittedPoints([PARRAMATTA, SYDNEY], NO_PADDING);

  expect(east.x - west.x).toBeCloseTo(310);
});

test("a camera fitted to one point shows 300 m between the margins", () => {
  const spanMeters = measureSpanMeters(fitCameraToPoints([SYDNEY]));

  expect(spanMeters).toBeCloseTo((300 * 390) / 310, 0);
});

test("a camera fitted to no points is the default camera", () => {
  expect(fitCameraToPoints([])).toBe(DEFAULT_CAMERA);
});

test("padding taller than the map still gives a view of the city", () => {
  const camera = fitCameraToPoints([PARRAMATTA, SYDNEY]);

  expect(measureSpanMeters(camera, { top: 300, bottom: 600 })).toBeLessThan(
    50_000,
  );
});

test("bounds with no area give the maximum zoom", () => {
  const camera = { kind: "bounds", bounds: calculateBounds([SYDNEY]) };

  expect(calculateViewport(camera, SIZE, NO_PADDING).zoom).toBe(MAX_ZOOM);
});
