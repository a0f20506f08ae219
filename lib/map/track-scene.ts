import type { Colors } from "@/constants/theme";
import type { LatLon } from "@/lib/geo/coordinates";
import { simplifyLine } from "@/lib/geo/simplify-line";

import { fitCameraToPoints } from "./cameras";
import { addCasings } from "./casings";
import type { MapMarker, MapViewProps } from "./map-view-props";

const TRACK_WIDTH = 4;
const CASING_WIDTH = 7;
const SIMPLIFY_TOLERANCE_METERS = 2;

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
  const lines = segments.map((segment, index) => ({
    id: `track-${index}`,
    points: simplifyLine(segment, SIMPLIFY_TOLERANCE_METERS),
    color: colors.accent,
    width: TRACK_WIDTH,
  }));
  const points = lines.flatMap((line) => line.points);

  return {
    lines: addCasings(lines, {
      color: colors.routeCasing,
      width: CASING_WIDTH,
    }),
    markers: createEndMarkers(points),
    camera: fitCameraToPoints(points),
  };
}
