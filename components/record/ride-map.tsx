import { type ReactNode, useMemo } from "react";

import { AppMap } from "@/components/map/app-map";
import { useLiveRecorder } from "@/hooks/record/use-live-ride";
import { useRideLines, useRouteLine } from "@/hooks/record/use-ride-lines";
import { useIsRiding } from "@/hooks/record/use-ride-status";
import { useWatchedLocation } from "@/hooks/use-location";
import { useSetting } from "@/hooks/use-setting";
import type { LatLon } from "@/lib/geo/coordinates";
import { fitCameraToPoints } from "@/lib/map/cameras";
import type {
  MapCamera,
  MapMarker,
  MapPadding,
} from "@/lib/map/map-view-props";
import { createEndMarkers } from "@/lib/map/track-scene";

const RIDING_SPAN_METERS = 500;
const IDLE_SPAN_METERS = 1200;

interface RideMapProps {
  isFollowing: boolean;
  padding: MapPadding;
  onPan: () => void;
}

/** Selects nothing that changes with the clock, so that only a fix redraws the map. */
export function RideMap({
  isFollowing,
  padding,
  onPan,
}: RideMapProps): ReactNode {
  const routeLine = useRouteLine();
  const lines = useRideLines(routeLine);
  const positionMarker = usePositionMarker();
  const camera = useCamera(positionMarker, routeLine);
  const markers = useMemo(
    () => createEndMarkers(routeLine ?? []).concat(positionMarker ?? []),
    [routeLine, positionMarker],
  );

  return (
    <AppMap
      lines={lines}
      markers={markers}
      camera={isFollowing ? camera : null}
      padding={padding}
      isInteractive
      onPan={onPan}
    />
  );
}

/** Prefers the recorder's position, which has passed its filters. */
function usePositionMarker(): MapMarker | null {
  const ridePosition = useLiveRecorder((state) => state.position);
  const headingDegrees = useLiveRecorder(
    (state) => state.headingDegrees ?? undefined,
  );
  const point = useWatchedLocation((state) => ridePosition ?? state.position);

  return useMemo(
    () => point && { kind: "position", point, headingDegrees },
    [point, headingDegrees],
  );
}

/** Shows the whole of an attached route before Start, and otherwise follows the rider. */
function useCamera(
  positionMarker: MapMarker | null,
  routeLine: readonly LatLon[] | null,
): MapCamera {
  const isRiding = useIsRiding();
  const [isHeadingUp] = useSetting("isHeadingUp");
  const followedMarker = isRiding || !routeLine ? positionMarker : null;

  return useMemo(() => {
    if (!followedMarker) return fitCameraToPoints(routeLine ?? []);
    return {
      kind: "center",
      center: followedMarker.point,
      spanMeters: isRiding ? RIDING_SPAN_METERS : IDLE_SPAN_METERS,
      headingDegrees: isHeadingUp ? followedMarker.headingDegrees : undefined,
    };
  }, [followedMarker, routeLine, isRiding, isHeadingUp]);
}
