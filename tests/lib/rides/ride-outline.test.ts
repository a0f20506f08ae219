import { array, assert, boolean, double, property, tuple } from "fast-check";
import { expect, test } from "vitest";

import { offsetByMeters, toPosition } from "@/lib/geo/coordinates";
import { createRideOutline, OUTLINE_SIZE } from "@/lib/rides/ride-outline";

const ORIGIN = { lat: -33.87, lon: 151.2 };

/** Each of `offsets` is `[east, north]` in metres. */
function createOutline(offsets, segmentStartIndices = null) {
  const coordinates = offsets.map(([east, north]) =>
    toPosition(offsetByMeters(ORIGIN, east, north)),
  );
  return createRideOutline({
    track: { type: "LineString", coordinates },
    segment_start_indices: segmentStartIndices,
  });
}

function formatLines(outline) {
  return outline.map((line) => line.join(" "));
}

test("centres the track with north up and its proportions kept", () => {
  const outline = createOutline([
    [0, 0],
    [2000, 0],
    [2000, 1000],
  ]);

  expect(formatLines(outline)).toEqual(["0,75 100,75 100,25"]);
});

test.each([[[0, 2]], [[2]]])(
  "draws one line for each segment, with start indices %j",
  (startIndices) => {
    const offsets = [0, 400, 600, 1000].map((east) => [east, 0]);

    const outline = createOutline(offsets, startIndices);

    expect(formatLines(outline)).toEqual(["0,50 40,50", "60,50 100,50"]);
  },
);

test("any track gives at most 64 vertices, all inside the square", () => {
  const meters = double({ min: -50_000, max: 50_000, noNaN: true });
  const points = array(tuple(meters, meters, boolean()), {
    minLength: 2,
    maxLength: 400,
    size: "max",
  });

  assert(
    property(points, (offsets) => {
      const startIndices = offsets.flatMap(([, , isStart], index) =>
        isStart ? [index] : [],
      );
      const vertices = createOutline(offsets, startIndices).flat();
      return (
        vertices.length <= 64 &&
        vertices.flat().every((value) => value >= 0 && value <= OUTLINE_SIZE)
      );
    }),
    { seed: 20_270_108 },
  );
});
