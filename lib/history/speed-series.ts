import { calculateSpeedKmh } from "@/lib/rides/ride-metrics";

import type { RideTiming } from "./ride-timing";

// Averaging over these hides the error of single fixes.
const MIN_SAMPLE_METERS = 100;
const TOP_SPEED_WINDOW_SECONDS = 10;

const MAX_SAMPLE_COUNT = 60;

export interface SpeedSample {
  /** The middle of the stretch that the sample averages. */
  offsetMeters: number;
  speedKmh: number;
}

/** Returns the average moving speed over each of at least two equal stretches. */
export function calculateSpeedSeries({
  distanceMeters,
  interpolateSeconds,
}: RideTiming): SpeedSample[] {
  const sampleCount = Math.min(
    Math.max(Math.floor(distanceMeters / MIN_SAMPLE_METERS), 2),
    MAX_SAMPLE_COUNT,
  );
  const sampleMeters = distanceMeters / sampleCount;

  return Array.from({ length: sampleCount }, (_, index) => {
    const startMeters = index * sampleMeters;
    const seconds =
      interpolateSeconds(startMeters + sampleMeters) -
      interpolateSeconds(startMeters);
    return {
      offsetMeters: startMeters + sampleMeters / 2,
      speedKmh: calculateSpeedKmh(sampleMeters, seconds),
    };
  });
}

/** Returns the highest speed that the rider held for 10 s. */
export function calculateTopSpeedKmh(timing: RideTiming): number {
  const { offsetsMeters, offsetsSeconds } = timing;
  let topSpeedKmh = calculateSpeedKmh(
    timing.distanceMeters,
    timing.movingSeconds,
  );
  let startIndex = 0;

  offsetsSeconds.forEach((endSeconds, endIndex) => {
    const windowStartSeconds = endSeconds - TOP_SPEED_WINDOW_SECONDS;
    if (windowStartSeconds < 0) return;
    while (offsetsSeconds[startIndex + 1]! <= windowStartSeconds) {
      startIndex += 1;
    }
    const speedKmh = calculateSpeedKmh(
      offsetsMeters[endIndex]! - offsetsMeters[startIndex]!,
      endSeconds - offsetsSeconds[startIndex]!,
    );
    topSpeedKmh = Math.max(topSpeedKmh, speedKmh);
  });
  return topSpeedKmh;
}
