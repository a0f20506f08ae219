import type { Colors } from "@/constants/theme";
import {
  calculateBounds,
  calculateDistanceMeters,
  type LatLon,
} from "@/lib/geo/coordinates";

import { fitCameraToPoints } from "./cameras";
import { addCasings } from "./casings";
import type { MapMarker, MapViewProps } from "./map-view-props";

const TRACK_WIDTH = 4;
const CASING_WIDTH = 7;
/** On a map that shows the whole track, this puts vertices about one point apart. */
const VERTICES_PER_DIAGONAL = 400;

function calculateDiagonalMeters(points: readonly LatLon[]): number {
  const { south, west, north, east } = calculateBounds(points);
  return calculateDistanceMeters(
    { lat: south, lon: west },
    { lat: north, lon: east },
  );
}

/** Keeps both ends, and points at least `spacingMeters` apart. Unlike `simplifyLine`, it takes linear time. */
function downsampleLine(
  points: readonly LatLon[],
  spacingMeters: number,
): LatLon[] {
  const keptPoints: LatLon[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    if (
      !previous ||
      index === points.length - 1 ||
      calculateDistanceMeters(previous, point) >= spacingMeters
    )
      keptPoints.push(point);
  });
  return keptPoints;
}

/** Returns the start and destination markers of a line, or none if `points` is empty. */
export function createEndMarkers(points: readonly LatLon[]): MapMarker[] {
  const start = points.at(0);
  const end = points.at(-1);
  if (!start || !end) return [];
  return [
    { kind: "start", point: start },
    { kind: "destination", point: end },
  ];
}

/** Returns the map props that show a finished ride. Nothing is drawn between `segments`. */
export function createTrackScene(
  segments: readonly (readonly LatLon[])[],
  colors: Colors,
): Pick<MapViewProps, "lines" | "markers" | "camera"> {
  const points = segments.flat();
  const spacingMeters = calculateDiagonalMeters(points) / VERTICES_PER_DIAGONAL;
  const lines = segments.map((segment, index) => ({
    id: `track-${index}`,
    points: downsampleLine(segment, spacingMeters),
    color: colors.accent,
    width: TRACK_WIDTH,
  }));

  return {
    lines: addCasings(lines, {
      color: colors.routeCasing,
      width: CASING_WIDTH,
    }),
    markers: createEndMarkers(points),
    camera: fitCameraToPoints(points),
  };
}
