import type { ReactNode } from "react";
import { useStore } from "zustand";

import { AppMap } from "@/components/map/app-map";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useRouteLines } from "@/hooks/routes/use-route-lines";
import { useAppCore } from "@/hooks/use-app-core";
import { useWatchedLocation } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-services";
import type { MapPadding } from "@/lib/map/map-view-props";
import { MARKER_KINDS } from "@/lib/map/markers";
import { getEndpointPlace } from "@/lib/routes/trip";

interface PlannerMapProps {
  padding: MapPadding;
}

/** The only part of the Routes tab that renders again for each GPS fix. */
export function PlannerMap({ padding }: PlannerMapProps): ReactNode {
  const { planner, plannerCamera } = useAppCore();
  const { haptics } = useServices();
  const camera = useStore(plannerCamera.store, (state) => state.camera);
  const lines = useRouteLines();
  const position = useWatchedLocation((state) => state.position);
  const start = usePlanner(({ trip }) => getEndpointPlace(trip.start));
  const destination = usePlanner(({ trip }) =>
    getEndpointPlace(trip.destination),
  );

  // The first line is a whole route, and all routes have the same ends.
  const routePoints = lines[0]?.points;
  const pointsByKind = {
    start: routePoints?.at(0) ?? start,
    destination: routePoints?.at(-1) ?? destination,
    position,
  };
  const markers = MARKER_KINDS.flatMap((kind) => {
    const point = pointsByKind[kind];
    return point ? { kind, point } : [];
  });

  return (
    <AppMap
      isInteractive
      lines={lines}
      markers={markers}
      camera={camera}
      padding={padding}
      onLongPress={(point) => {
        haptics.playFeedback("tap");
        planner.dropPin(point);
      }}
      onPan={() => {
        plannerCamera.releaseCamera();
        planner.setEditing(false);
      }}
    />
  );
}
