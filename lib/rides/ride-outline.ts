import {
  calculateBounds,
  type LatLon,
  projectToMeters,
} from "@/lib/geo/coordinates";
import { simplifyLine } from "@/lib/geo/simplify-line";

import type { RideOutline, RideTrack } from "./ride-types";
import { splitTrackSegments } from "./track-segments";

export const OUTLINE_SIZE = 100;

const MAX_VERTEX_COUNT = 64;
// Each line keeps both of its ends, so a ride with more segments is drawn as one line.
const MAX_LINE_COUNT = 12;
// Bounds the cost of simplification, which is quadratic on repeated laps.
const MAX_SAMPLE_COUNT = 1000;

function sampleLine(points: LatLon[]): LatLon[] {
  const step = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const lastIndex = points.length - 1;
  return points.filter((_, index) => index % step === 0 || index === lastIndex);
}

function simplifyToVertexLimit(
  lines: LatLon[][],
  toleranceMeters: number,
): LatLon[][] {
  const simplified = lines.map((line) => simplifyLine(line, toleranceMeters));
  return simplified.flat().length <= MAX_VERTEX_COUNT
    ? simplified
    : simplifyToVertexLimit(simplified, toleranceMeters * 1.5);
}

/** Returns the shape of the track for a thumbnail. */
export function createRideOutline(ride: RideTrack): RideOutline {
  const segments = splitTrackSegments(ride);
  const lines = (
    segments.length > MAX_LINE_COUNT ? [segments.flat()] : segments
  ).map(sampleLine);

  const { south, west, north, east } = calculateBounds(lines.flat());
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const corner = projectToMeters(center, { lat: north, lon: east });
  // The minimum keeps the scale finite for a track whose points coincide.
  const metersPerUnit = (2 * Math.max(corner.x, corner.y, 1)) / OUTLINE_SIZE;

  return simplifyToVertexLimit(lines, metersPerUnit).map((line) =>
    line.map((point) => {
      const { x, y } = projectToMeters(center, point);
      return [
        OUTLINE_SIZE / 2 + Math.round(x / metersPerUnit),
        OUTLINE_SIZE / 2 - Math.round(y / metersPerUnit),
      ];
    }),
  );
}
