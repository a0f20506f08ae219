import {
  type Bounds,
  type LatLon,
  offsetByMeters,
} from "@/lib/geo/coordinates";

import type { MapCamera, MapPadding, MapSize } from "./map-view-props";
import { projectToWorld, unprojectFromWorld } from "./mercator";

/** A camera resolved for one map size. */
export interface Viewport {
  /** The location at the centre of the area that the padding leaves. */
  center: LatLon;
  /** The world is 256 points wide at zoom 0, and doubles with each level. */
  zoom: number;
  headingDegrees: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

const WORLD_SIZE_AT_ZOOM_0 = 256;
/** Keeps a marker at the edge of fitted bounds on the screen, and clear of the credit. */
const FIT_MARGIN = 40;
/** Large text on a small screen can make the padding exceed the map's height. */
const MIN_FIT_SIZE = 48;

/** Returns the width of the world in points. */
export function calculateWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Inverse of `calculateWorldSize`, clamped to the zoom range. */
export function calculateZoom(worldSize: number): number {
  const zoom = Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function subtractFitMargins(length: number): number {
  return Math.max(length - 2 * FIT_MARGIN, length / 2, MIN_FIT_SIZE);
}

function fitViewport(bounds: Bounds, visibleSize: MapSize): Viewport {
  const northWest = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lon: bounds.east });
  const worldSize = Math.min(
    subtractFitMargins(visibleSize.width) / (southEast.x - northWest.x),
    subtractFitMargins(visibleSize.height) / (southEast.y - northWest.y),
  );
  const center = unprojectFromWorld({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  });
  return { center, zoom: calculateZoom(worldSize), headingDegrees: 0 };
}

/** Every map implementation resolves `camera` here, so that all of them show the same area. */
export function calculateViewport(
  camera: MapCamera,
  { width, height }: MapSize,
  padding: MapPadding,
): Viewport {
  if (camera.kind === "bounds")
    return fitViewport(camera.bounds, {
      width,
      height: height - padding.top - padding.bottom,
    });

  const { center, spanMeters, headingDegrees = 0 } = camera;
  const spanDegrees = offsetByMeters(center, spanMeters, 0).lon - center.lon;
  const zoom = calculateZoom((width * 360) / spanDegrees);
  return { center, zoom, headingDegrees };
}
