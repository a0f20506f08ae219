import {
  calculateBounds,
  type LatLon,
  offsetByMeters,
} from "@/lib/geo/coordinates";

import type { MapCamera, MapPadding } from "./map-view-props";

const MIN_FITTED_SPAN_METERS = 300;

/** Central Sydney, for a map that has no position to show. */
export const DEFAULT_CAMERA: MapCamera = {
  kind: "center",
  center: { lat: -33.8688, lon: 151.2093 },
  spanMeters: 6000,
};

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

/** Returns a camera that shows all of `points` and at least 300 m each way, or the default camera if there are none. */
export function fitCameraToPoints(points: readonly LatLon[]): MapCamera {
  if (points.length === 0) return DEFAULT_CAMERA;

  const { south, west, north, east } = calculateBounds(points);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const radiusMeters = MIN_FITTED_SPAN_METERS / 2;
  const bounds = calculateBounds([
    { lat: south, lon: west },
    { lat: north, lon: east },
    offsetByMeters(center, -radiusMeters, -radiusMeters),
    offsetByMeters(center, radiusMeters, radiusMeters),
  ]);
  return { kind: "bounds", bounds };
}
