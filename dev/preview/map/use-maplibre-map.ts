import "maplibre-gl/dist/maplibre-gl.css";

import type { Theme } from "@/constants/theme";
import { MAX_ZOOM, MIN_ZOOM } from "@/lib/map/viewport";
import {
  type JumpToOptions,
  Map as MapLibreMap,
  setWorkerUrl,
} from "maplibre-gl";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";

import { createMapStyle, fetchHasBasemap } from "./map-style";
import { toMapLibreZoom } from "./use-map-camera";

setWorkerUrl("/maplibre-gl-worker.mjs");

/** Creates a map in `containerRef` on mount. `map` is null until its style has loaded. */
export function useMapLibreMap(
  containerRef: RefObject<HTMLDivElement | null>,
  initialTheme: Theme,
  initialCamera: JumpToOptions,
): { map: MapLibreMap | null; isIdle: boolean } {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);

  const mountMap = useEffectEvent((container: HTMLElement) => {
    const map = new MapLibreMap({
      container,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      maxPitch: 0,
      minZoom: toMapLibreZoom(MIN_ZOOM),
      maxZoom: toMapLibreZoom(MAX_ZOOM),
      // MapLibre would resize a hidden map to 400 x 300 and redraw it.
      trackResize: false,
    }).jumpTo(initialCamera);
    map.touchZoomRotate.disableRotation();
    map.on("style.load", () => setLoadedMap(map));
    map.on("dataloading", () => setIsIdle(false));
    map.on("movestart", () => setIsIdle(false));
    map.on("idle", () => setIsIdle(true));

    let isMounted = true;
    void fetchHasBasemap().then((hasBasemap) => {
      if (isMounted) map.setStyle(createMapStyle(initialTheme, hasBasemap));
    });
    return () => {
      isMounted = false;
      map.remove();
    };
  });

  useEffect(() => {
    if (containerRef.current) return mountMap(containerRef.current);
  }, [containerRef]);

  return { map: loadedMap, isIdle: isIdle && loadedMap !== null };
}
