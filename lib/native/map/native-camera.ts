import type { Camera, LatLng } from "react-native-maps";

import {
  type LatLon,
  projectToMeters,
  RADIANS_PER_DEGREE,
} from "@/lib/geo/coordinates";
import { calculateWorldSize, type Viewport } from "@/lib/map/viewport";

/** Apple does not document the vertical field of view. This is its widely reported value. */
const APPLE_FIELD_OF_VIEW_RADIANS = 30 * RADIANS_PER_DEGREE;

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function createNativeCamera(
  { center, zoom, headingDegrees }: Viewport,
  mapHeight: number,
): Camera {
  const degreesPerPoint = 360 / calculateWorldSize(zoom);
  const metersPerPoint = projectToMeters(center, {
    ...center,
    lon: center.lon + degreesPerPoint,
  }).x;
  const halfHeightMeters = (mapHeight * metersPerPoint) / 2;

  return {
    center: toLatLng(center),
    zoom,
    altitude: halfHeightMeters / Math.tan(APPLE_FIELD_OF_VIEW_RADIANS / 2),
    heading: headingDegrees,
    pitch: 0,
  };
}
