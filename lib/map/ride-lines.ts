import type { Colors } from "@/constants/theme";
import type { LatLon } from "@/lib/geo/coordinates";

import { addCasings } from "./casings";
import type { MapLine } from "./map-view-props";

const ROUTE_WIDTH = 9;
const ROUTE_CASING_WIDTH = 14;
const TRACK_WIDTH = 4.5;
const TRACK_CASING_WIDTH = 7.5;

type PointLists = readonly (readonly LatLon[])[];

interface RideGeometry {
  route: PointLists;
  passedRoute: PointLists;
  track: PointLists;
}

function createLines(
  idPrefix: string,
  pointLists: PointLists,
  stroke: Pick<MapLine, "color" | "width">,
): MapLine[] {
  return pointLists.map((points, index) => ({
    id: `${idPrefix}-${index}`,
    points,
    ...stroke,
  }));
}

/** Returns the whole route, the passed part over it, and the live track on top. */
export function createRideLines(
  { route, passedRoute, track }: RideGeometry,
  colors: Colors,
): MapLine[] {
  const routeLines = createLines("route", route, {
    color: colors.routeAhead,
    width: ROUTE_WIDTH,
  });
  const passedLines = createLines("passed", passedRoute, {
    color: colors.routePassed,
    width: ROUTE_CASING_WIDTH,
  });
  const trackLines = createLines("track", track, {
    color: colors.liveTrack,
    width: TRACK_WIDTH,
  });

  return [
    ...addCasings(routeLines, {
      color: colors.routeCasing,
      width: ROUTE_CASING_WIDTH,
    }),
    ...passedLines,
    ...addCasings(trackLines, {
      color: colors.trackCasing,
      width: TRACK_CASING_WIDTH,
    }),
  ];
}
