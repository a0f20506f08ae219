import * as fc from "fast-check";
import { expect, test } from "vitest";

import { panViewport, unprojectFromScreen } from "@/lib/map/screen-projection";
import {
  calculatePlaneTransform,
  createLinePathData,
  selectPlane,
} from "@/lib/map/svg-plane";

import { screenPointArbitrary, viewportArbitrary } from "./arbitraries";

const SCREEN_CENTER = { x: 195, y: 300 };
const VIEWPORT = {
  center: { lat: -33.87, lon: 151.21 },
  zoom: 16,
  headingDegrees: 0,
};

function parseNumbers(text) {
  return text.match(/-?\d[\d.e-]*/g).map(Number);
}

function applyTransform(transform, [x, y]) {
  const [screenX, screenY, degrees, scale, offsetX, offsetY] =
    parseNumbers(transform);
  const radius = Math.hypot(x + offsetX, y + offsetY) * scale;
  const angle =
    Math.atan2(y + offsetY, x + offsetX) + (degrees * Math.PI) / 180;
  return {
    x: screenX + radius * Math.cos(angle),
    y: screenY + radius * Math.sin(angle),
  };
}

function createPathThrough(screenPoints, viewport = VIEWPORT) {
  const points = screenPoints.map(([x, y]) =>
    unprojectFromScreen({ x, y }, viewport, SCREEN_CENTER),
  );
  return createLinePathData(points, selectPlane(viewport));
}

test("the transform puts a path's vertex at its screen position", () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      screenPointArbitrary,
      (viewport, { x, y }) => {
        const pathData = createPathThrough(
          [
            [x, y],
            [x + 5, y],
          ],
          viewport,
        );
        const { transform } = calculatePlaneTransform(
          selectPlane(viewport),
          viewport,
          SCREEN_CENTER,
        );

        const vertex = applyTransform(transform, parseNumbers(pathData));

        expect(Math.hypot(vertex.x - x, vertex.y - y)).toBeLessThan(0.2);
      },
    ),
  );
});

test("a short pan keeps the plane", () => {
  const panned = panViewport(VIEWPORT, { x: 3, y: 3 });

  expect(selectPlane(panned)).toEqual(selectPlane(VIEWPORT));
});

test("a line far from the screen has no path", () => {
  expect(
    createPathThrough([
      [9000, 0],
      [9500, 100],
    ]),
  ).toBe("");
});

test("a segment that crosses the screen is drawn although both ends are far from it", () => {
  expect(
    createPathThrough([
      [-9000, 0],
      [9000, 100],
    ]).match(/[ML]/g),
  ).toEqual(["M", "L"]);
});

test("a line that leaves the plane and returns is two subpaths", () => {
  const pathData = createPathThrough([
    [0, 0],
    [9000, 0],
    [9000, 500],
    [0, 500],
  ]);

  expect(pathData.match(/[ML]/g)).toEqual(["M", "L", "M", "L"]);
});

test("collinear vertices are dropped", () => {
  const screenPoints = Array.from({ length: 300 }, (_, index) => [
    index,
    index,
  ]);

  expect(createPathThrough(screenPoints).match(/[ML]/g)).toEqual(["M", "L"]);
});
