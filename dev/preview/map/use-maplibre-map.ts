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

function createMap(container: HTMLElement): MapLibreMap {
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
  });
  map.touchZoomRotate.disableRotation();
  return map;
}

/** Creates a map in `containerRef` on mount. `map` is null while the style of `theme` is loading. */
export function useMapLibreMap(
  containerRef: RefObject<HTMLDivElement | null>,
  theme: Theme,
  initialCamera: JumpToOptions,
): { map: MapLibreMap | null; isIdle: boolean } {
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [loadedTheme, setLoadedTheme] = useState<Theme | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const getInitialCamera = useEffectEvent(() => initialCamera);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current).jumpTo(getInitialCamera());
    newMap.on("dataloading", () => setIsIdle(false));
    newMap.on("movestart", () => setIsIdle(false));
    newMap.on("idle", () => setIsIdle(true));
    setMap(newMap);
    return () => newMap.remove();
  }, [containerRef]);

  useEffect(() => {
    if (!map) return;
    let isCancelled = false;
    void fetchHasBasemap().then((hasBasemap) => {
      if (isCancelled) return;
      map.setStyle(createMapStyle(theme, hasBasemap), { diff: false });
      map.once("style.load", () => setLoadedTheme(theme));
    });
    return () => {
      isCancelled = true;
    };
  }, [map, theme]);

  return loadedTheme === theme ? { map, isIdle } : { map: null, isIdle: false };
}
