import { useEffect, useRef } from "react";
import type MapView from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import type { SizedMapViewProps } from "@/lib/map/map-view-props";
import type { Viewport } from "@/lib/map/viewport";

import { createNativeCamera } from "./native-camera";

const ANIMATION_DURATION_MS = 500;

/** Moves `readyMap` to `viewport` whenever that changes. */
export function useCameraCommands(
  readyMap: MapView | null,
  viewport: Viewport | null,
  { size: { width, height }, padding }: SizedMapViewProps,
): void {
  const isMotionReduced = useReducedMotion();
  const layoutKey = [width, height, padding.top, padding.bottom].join();
  const previousLayoutKeyRef = useRef<string>(null);

  useEffect(() => {
    if (!readyMap) return;
    // Android runs a command before the props of the same frame, and new padding cancels an animation.
    const isAnimated =
      layoutKey === previousLayoutKeyRef.current && !isMotionReduced;
    previousLayoutKeyRef.current = layoutKey;
    if (!viewport) return;

    const camera = createNativeCamera(viewport, height);
    if (isAnimated)
      readyMap.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    else readyMap.setCamera(camera);
  }, [readyMap, viewport, height, layoutKey, isMotionReduced]);
}
