import type { Colors } from "@/constants/theme";
import type { RoadType, RouteOption } from "@/lib/api/types";
import { type LatLon, toLatLon } from "@/lib/geo/coordinates";
import { simplifyLine } from "@/lib/geo/simplify-line";
import { addCasings } from "@/lib/map/casings";
import type { MapLine } from "@/lib/map/map-view-props";

import { ROAD_COLORS } from "./road-mix";

const MIN_TOLERANCE_METERS = 2;
// 10 m for a 1,000 km route, which would otherwise send tens of thousands of vertices to the native map.
const TOLERANCE_SHARE_OF_LENGTH = 1e-5;
const SELECTED_WIDTHS = { line: 5, casing: 9 };
const UNSELECTED_WIDTHS = { line: 3.5, casing: 6.5 };

/** An option's geometry, simplified for drawing. */
interface RouteShape {
  optionId: string;
  points: LatLon[];
  segments: { roadType: RoadType; points: LatLon[] }[];
}

export function createRouteShape(option: RouteOption): RouteShape {
  const vertices = option.geometry.coordinates.map(toLatLon);
  const toleranceMeters = Math.max(
    MIN_TOLERANCE_METERS,
    option.distance_m * TOLERANCE_SHARE_OF_LENGTH,
  );
  const segments = option.road_segments.map((segment) => ({
    roadType: segment.road_type,
    points: simplifyLine(
      vertices.slice(segment.start_index, segment.end_index + 1),
      toleranceMeters,
    ),
  }));
  const points = segments.flatMap((segment, index) =>
    index === 0 ? segment.points : segment.points.slice(1),
  );
  return { optionId: option.id, points, segments };
}

/** Returns one casing, then a line in the colour of each road segment. */
export function createSelectedLines(
  shape: RouteShape,
  colors: Colors,
): MapLine[] {
  const casing = {
    id: "selected-casing",
    points: shape.points,
    color: colors.routeCasing,
    width: SELECTED_WIDTHS.casing,
  };
  const lines = shape.segments.map(({ roadType, points }, index) => ({
    id: `selected-${index}`,
    points,
    color: colors[ROAD_COLORS[roadType]],
    width: SELECTED_WIDTHS.line,
  }));
  return [casing, ...lines];
}

export function createUnselectedLines(
  shapes: readonly RouteShape[],
  colors: Colors,
  onPress: (optionId: string) => void,
): MapLine[] {
  const lines = shapes.map(({ optionId, points }) => ({
    id: optionId,
    points,
    color: colors.routeUnselected,
    width: UNSELECTED_WIDTHS.line,
    onPress: () => onPress(optionId),
  }));
  return addCasings(lines, {
    color: colors.routeCasing,
    width: UNSELECTED_WIDTHS.casing,
  });
}
