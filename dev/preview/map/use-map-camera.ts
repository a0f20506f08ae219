import { toPosition } from "@/lib/geo/coordinates";
import type { MapCamera, MapPadding, MapSize } from "@/lib/map/map-view-props";
import { calculateViewport } from "@/lib/map/viewport";
import type { JumpToOptions, Map as MapLibreMap } from "maplibre-gl";
import { useEffect, useRef } from "react";

const ANIMATION_DURATION_MS = 350;
/** Cameras that arrive closer together than this, as in fast GPS playback, are not animated. */
const MIN_ANIMATION_INTERVAL_MS = 800;

/** MapLibre's world is 512 pixels wide at zoom 0. */
export function toMapLibreZoom(zoom: number): number {
  return zoom - 1;
}

export function createCameraOptions(
  camera: MapCamera,
  size: MapSize,
  padding: MapPadding,
): JumpToOptions {
  const { center, zoom, headingDegrees } = calculateViewport(
    camera,
    size,
    padding,
  );
  return {
    center: toPosition(center),
    zoom: toMapLibreZoom(zoom),
    bearing: headingDegrees,
    padding: { ...padding, left: 0, right: 0 },
  };
}

/** Applies `size` and `camera`. MapLibre skips the animation under prefers-reduced-motion. */
export function useMapCamera(
  map: MapLibreMap,
  camera: MapCamera | null,
  { width, height }: MapSize,
  { top, bottom }: MapPadding,
): void {
  const lastMoveTimeMsRef = useRef(Infinity);

  useEffect(() => {
    map.resize();
  }, [map, width, height]);

  useEffect(() => {
    if (!camera) return;
    const options = createCameraOptions(
      camera,
      { width, height },
      { top, bottom },
    );
    const timeMs = performance.now();
    if (timeMs - lastMoveTimeMsRef.current < MIN_ANIMATION_INTERVAL_MS)
      map.jumpTo(options);
    else map.easeTo({ ...options, duration: ANIMATION_DURATION_MS });
    lastMoveTimeMsRef.current = timeMs;
  }, [map, camera, width, height, top, bottom]);
}
