import * as fc from "fast-check";
import { expect, test } from "vitest";

import { projectToWorld } from "@/lib/map/mercator";
import {
  panViewport,
  projectToScreen,
  scaleViewport,
  unprojectFromScreen,
} from "@/lib/map/screen-projection";

import {
  createRangeArbitrary,
  screenPointArbitrary,
  viewportArbitrary,
} from "./arbitraries";

const SCREEN_CENTER = { x: 195, y: 300 };

function expectSamePoint(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 3);
  expect(actual.y).toBeCloseTo(expected.y, 3);
}

test("projects Web Mercator's south-east limit to the corner of the unit square", () => {
  expectSamePoint(projectToWorld({ lat: -85.051129, lon: 180 }), {
    x: 1,
    y: 1,
  });
});

test("projectToScreen inverts unprojectFromScreen", () => {
  fc.assert(
    fc.property(viewportArbitrary, screenPointArbitrary, (viewport, point) => {
      const location = unprojectFromScreen(point, viewport, SCREEN_CENTER);

      expectSamePoint(
        projectToScreen(location, viewport, SCREEN_CENTER),
        point,
      );
    }),
  );
});

test("panViewport moves the content by the offset at any heading", () => {
  fc.assert(
    fc.property(viewportArbitrary, screenPointArbitrary, (viewport, offset) => {
      const panned = panViewport(viewport, offset);

      expectSamePoint(projectToScreen(viewport.center, panned, SCREEN_CENTER), {
        x: SCREEN_CENTER.x + offset.x,
        y: SCREEN_CENTER.y + offset.y,
      });
    }),
  );
});

test("scaleViewport keeps the location under the focal point, also at the zoom limits", () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      screenPointArbitrary,
      createRangeArbitrary(0.1, 10),
      (viewport, focalPoint, scale) => {
        const location = unprojectFromScreen(
          focalPoint,
          viewport,
          SCREEN_CENTER,
        );

        const scaled = scaleViewport(
          viewport,
          scale,
          focalPoint,
          SCREEN_CENTER,
        );

        expectSamePoint(
          projectToScreen(location, scaled, SCREEN_CENTER),
          focalPoint,
        );
      },
    ),
  );
});
