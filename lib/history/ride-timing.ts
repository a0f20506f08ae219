import { bisectRight } from "d3-array";

import type { RideSummary, SavedRide } from "@/lib/rides/ride-types";

/** How a ride's moving time accumulated over its distance. */
export interface RideTiming {
  distanceMeters: number;
  movingSeconds: number;
  offsetsMeters: readonly number[];
  offsetsSeconds: readonly number[];
  /** Returns the moving time at `offsetMeters`, clamped to the ends of the track. */
  interpolateSeconds: (offsetMeters: number) => number;
}

function isCumulative(offsets?: number[] | null): offsets is number[] {
  return (
    Array.isArray(offsets) &&
    offsets.at(-1)! > 0 &&
    offsets.every((offset, index) => offset >= (offsets[index - 1] ?? 0))
  );
}

function interpolateValue(
  xValues: number[],
  yValues: number[],
  x: number,
): number {
  const endIndex = bisectRight(xValues, x);
  if (endIndex === 0) return yValues[0]!;
  if (endIndex === xValues.length) return yValues.at(-1)!;
  const [startX, endX] = [xValues[endIndex - 1]!, xValues[endIndex]!];
  const [startY, endY] = [yValues[endIndex - 1]!, yValues[endIndex]!];
  return startY + ((endY - startY) * (x - startX)) / (endX - startX);
}

/** Returns null if `ride` has no usable offsets. The API makes them optional, and does not check their order. */
export function createRideTiming(ride: SavedRide): RideTiming | null {
  const offsetsMeters = ride.distance_offsets_m;
  const offsetsSeconds = ride.moving_offsets_s;
  if (!isCumulative(offsetsMeters) || !isCumulative(offsetsSeconds)) {
    return null;
  }
  return {
    distanceMeters: ride.distance_m,
    movingSeconds: ride.moving_seconds,
    offsetsMeters,
    offsetsSeconds,
    interpolateSeconds: (offsetMeters) =>
      interpolateValue(offsetsMeters, offsetsSeconds, offsetMeters),
  };
}

/** Falls back to the time from start to end if `elapsed_seconds` is absent. It is never below the moving time. */
export function getElapsedSeconds(ride: RideSummary): number {
  const spanMs = Date.parse(ride.ended_at) - Date.parse(ride.started_at);
  return Math.max(ride.elapsed_seconds ?? spanMs / 1000, ride.moving_seconds);
}
