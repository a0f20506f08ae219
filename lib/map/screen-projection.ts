import { type LatLon, RADIANS_PER_DEGREE } from "@/lib/geo/coordinates";

import type { MapPadding, MapSize } from "./map-view-props";
import { type Point, projectToWorld, unprojectFromWorld } from "./mercator";
import { calculateWorldSize, calculateZoom, type Viewport } from "./viewport";

const ORIGIN: Point = { x: 0, y: 0 };

function rotateClockwise({ x, y }: Point, degrees: number): Point {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the screen point at which a viewport's `center` is drawn. */
export function calculateScreenCenter(
  { width, height }: MapSize,
  { top, bottom }: MapPadding,
): Point {
  return { x: width / 2, y: (height + top - bottom) / 2 };
}

export function projectToScreen(
  location: LatLon,
  viewport: Viewport,
  screenCenter: Point,
): Point {
  const worldSize = calculateWorldSize(viewport.zoom);
  const center = projectToWorld(viewport.center);
  const { x, y } = projectToWorld(location);
  const offset = rotateClockwise(
    { x: (x - center.x) * worldSize, y: (y - center.y) * worldSize },
    -viewport.headingDegrees,
  );
  return { x: screenCenter.x + offset.x, y: screenCenter.y + offset.y };
}

/** Inverse of `projectToScreen`. */
export function unprojectFromScreen(
  { x, y }: Point,
  viewport: Viewport,
  screenCenter: Point,
): LatLon {
  const worldSize = calculateWorldSize(viewport.zoom);
  const center = projectToWorld(viewport.center);
  const offset = rotateClockwise(
    { x: x - screenCenter.x, y: y - screenCenter.y },
    viewport.headingDegrees,
  );
  return unprojectFromWorld({
    x: center.x + offset.x / worldSize,
    y: center.y + offset.y / worldSize,
  });
}

/** Moves the map's content by `offset` on the screen. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  return { ...viewport, center: unprojectFromScreen(ORIGIN, viewport, offset) };
}

/** Enlarges the map's content by `scale`, keeping the location under `focalPoint` fixed. */
export function scaleViewport(
  viewport: Viewport,
  scale: number,
  focalPoint: Point,
  screenCenter: Point,
): Viewport {
  const centeredOnFocalPoint = {
    ...viewport,
    center: unprojectFromScreen(focalPoint, viewport, screenCenter),
    zoom: calculateZoom(calculateWorldSize(viewport.zoom) * scale),
  };
  return panViewport(centeredOnFocalPoint, {
    x: focalPoint.x - screenCenter.x,
    y: focalPoint.y - screenCenter.y,
  });
}
