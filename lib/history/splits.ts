import { METERS_PER_UNIT, type Units } from "@/lib/format/measurements";
import { calculateSpeedKmh } from "@/lib/rides/ride-metrics";

import type { RideTiming } from "./ride-timing";

/** A shorter remainder would be shown as 0.0, so it joins the split before it. */
const MIN_REMAINDER_FRACTION = 0.05;

export interface Split {
  endMeters: number;
  distanceMeters: number;
  movingSeconds: number;
  speedKmh: number;
}

/** Returns one split for each kilometre or mile. Their distances and whole seconds add up to the ride's totals. */
export function calculateSplits(timing: RideTiming, units: Units): Split[] {
  const splitMeters = METERS_PER_UNIT[units];
  const splitCount = Math.ceil(
    timing.distanceMeters / splitMeters - MIN_REMAINDER_FRACTION,
  );

  const boundaries = [{ meters: 0, seconds: 0 }];
  for (let index = 1; index < splitCount; index += 1) {
    const meters = index * splitMeters;
    // Rounding the cumulative time keeps rounding errors from accumulating.
    const seconds = Math.round(timing.interpolateSeconds(meters));
    boundaries.push({
      meters,
      seconds: Math.min(seconds, timing.movingSeconds),
    });
  }
  boundaries.push({
    meters: timing.distanceMeters,
    seconds: timing.movingSeconds,
  });

  return boundaries.slice(1).map((end, index) => {
    const start = boundaries[index]!;
    const distanceMeters = end.meters - start.meters;
    const movingSeconds = end.seconds - start.seconds;
    const speedKmh = calculateSpeedKmh(distanceMeters, movingSeconds);
    return { endMeters: end.meters, distanceMeters, movingSeconds, speedKmh };
  });
}
