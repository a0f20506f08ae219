import { type ReactNode, useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppMap } from "@/components/map/app-map";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { NO_PADDING } from "@/lib/map/cameras";
import { createTrackScene } from "@/lib/map/track-scene";
import type { RideTrack } from "@/lib/rides/ride-types";
import { splitTrackSegments } from "@/lib/rides/track-segments";

interface RideMapProps {
  track: RideTrack;
  /** The height that other views cover at the foot of the map. */
  bottomPadding: number;
  isInteractive: boolean;
}

/** Fills its parent, and keeps the track below the status bar and the header's buttons. */
export function RideMap({
  track,
  bottomPadding,
  isInteractive,
}: RideMapProps): ReactNode {
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.xxl;
  const scene = useMemo(
    () => createTrackScene(splitTrackSegments(track), colors),
    [track, colors],
  );
  const padding = useMemo(
    () => ({ ...NO_PADDING, top, bottom: bottomPadding }),
    [top, bottomPadding],
  );

  return <AppMap {...scene} padding={padding} isInteractive={isInteractive} />;
}
