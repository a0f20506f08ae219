import { type ReactNode, useMemo } from "react";

import { useTheme } from "@/hooks/use-theme";
import type { LatLon } from "@/lib/geo/coordinates";
import { NO_PADDING } from "@/lib/map/cameras";
import { createTrackScene } from "@/lib/map/track-scene";

import { AppMap } from "./app-map";

interface TrackMapProps {
  segments: readonly (readonly LatLon[])[];
}

/** Fills its parent with a finished ride. It takes no touches, so it can be inside a scroll view. */
export function TrackMap({ segments }: TrackMapProps): ReactNode {
  const { colors } = useTheme();
  const scene = useMemo(
    () => createTrackScene(segments, colors),
    [segments, colors],
  );
  return <AppMap {...scene} padding={NO_PADDING} isInteractive={false} />;
}
