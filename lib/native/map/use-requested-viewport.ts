import { useMemo } from "react";

import type { SizedMapViewProps } from "@/lib/map/map-view-props";
import { calculateViewport, type Viewport } from "@/lib/map/viewport";

/** Resolves `camera`. The result changes identity exactly when the map must apply it. */
export function useRequestedViewport({
  camera,
  size: { width, height },
  padding: { top, bottom },
}: SizedMapViewProps): Viewport | null {
  return useMemo(
    () =>
      camera && calculateViewport(camera, { width, height }, { top, bottom }),
    [camera, width, height, top, bottom],
  );
}
