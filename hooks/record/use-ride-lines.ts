import { useMemo } from "react";

import { useTheme } from "@/hooks/use-theme";
import { type LatLon, toLatLon } from "@/lib/geo/coordinates";
import {
  findEdgeIndex,
  interpolatePoint,
  type MeasuredLine,
  measureLine,
} from "@/lib/geo/measured-line";
import type { MapLine } from "@/lib/map/map-view-props";
import { createRideLines } from "@/lib/map/ride-lines";

import { useAttachedRoute } from "./use-attached-route";
import { useLiveGuidance, useLiveRecorder } from "./use-live-ride";

const CHUNK_VERTEX_COUNT = 100;

export function useRouteLine(): MeasuredLine | null {
  const route = useAttachedRoute();
  return useMemo(
    () => route && measureLine(route.option.geometry.coordinates.map(toLatLon)),
    [route],
  );
}

/** The native map receives a changed line whole, so only a short tail changes with each fix. */
function usePassedRoute(routeLine: MeasuredLine | null): LatLon[][] {
  const progressMeters = useLiveGuidance(
    (state) => state.progress?.progressMeters ?? 0,
  );
  const edgeIndex = routeLine ? findEdgeIndex(routeLine, progressMeters) : 0;
  const tailIndex = edgeIndex - (edgeIndex % CHUNK_VERTEX_COUNT);
  const head = useMemo(
    () => routeLine?.slice(0, tailIndex + 1) ?? [],
    [routeLine, tailIndex],
  );

  return useMemo(() => {
    if (!routeLine || progressMeters === 0) return [];
    const tail = routeLine.slice(tailIndex, edgeIndex + 1);
    return [head, [...tail, interpolatePoint(routeLine, progressMeters)]];
  }, [routeLine, head, tailIndex, edgeIndex, progressMeters]);
}

export function useRideLines(routeLine: MeasuredLine | null): MapLine[] {
  const { colors } = useTheme();
  const track = useLiveRecorder((state) => state.track);
  const passedRoute = usePassedRoute(routeLine);

  return useMemo(() => {
    const route = routeLine ? [routeLine] : [];
    return createRideLines({ route, passedRoute, track }, colors);
  }, [routeLine, passedRoute, track, colors]);
}
