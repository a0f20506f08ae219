import {
  calculateBearingDegrees,
  calculateDistanceMeters,
} from "@/lib/geo/coordinates";
import { calculateSpeedKmh } from "@/lib/rides/ride-metrics";

import type { RecordedFix } from "./log-entry";

/** The shortest stop that auto-pause removes, and the shortest interval between fixes that is a gap. */
const MOTION_WINDOW_MS = 10_000;

const AUTO_PAUSE_BELOW_KMH = 2;
const TRUST_REPORTED_SPEED_BELOW_KMH = 6;
const MIN_HEADING_DISTANCE_METERS = 4;

function getSecondsBetween(from: RecordedFix, to: RecordedFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

export function spansMotionWindow(from: RecordedFix, to: RecordedFix): boolean {
  return to.timestampMs - from.timestampMs >= MOTION_WINDOW_MS;
}

export function calculateImpliedSpeedKmh(
  from: RecordedFix,
  to: RecordedFix,
): number {
  return calculateSpeedKmh(
    calculateDistanceMeters(from, to),
    getSecondsBetween(from, to),
  );
}

function getReportedSpeedKmh({
  speedMetersPerSecond,
}: RecordedFix): number | null {
  return speedMetersPerSecond === null
    ? null
    : calculateSpeedKmh(speedMetersPerSecond, 1);
}

/** Returns true if the speed stays under 2 km/h from the first of `fixes` to the last. */
export function isStationary(fixes: readonly RecordedFix[]): boolean {
  const [first, ...laterFixes] = fixes;
  const last = laterFixes.at(-1);
  if (!first || !last) return false;

  const displacementKmh = calculateImpliedSpeedKmh(first, last);
  const isGap = laterFixes.length === 1 && spansMotionWindow(first, last);
  if (isGap) return displacementKmh < AUTO_PAUSE_BELOW_KMH;

  // Every fix is checked, because a U-turn ends where it began.
  const seconds = getSecondsBetween(first, last);
  const hasMoved = laterFixes.some(
    (fix) =>
      calculateSpeedKmh(calculateDistanceMeters(first, fix), seconds) >=
      TRUST_REPORTED_SPEED_BELOW_KMH,
  );
  if (hasMoved) return false;

  // The mean tolerates a spike during a stop. The first and last speed mark the stop's ends.
  const speedsKmh = laterFixes.map(
    (fix) => getReportedSpeedKmh(fix) ?? displacementKmh,
  );
  const meanKmh =
    speedsKmh.reduce((sum, speed) => sum + speed) / speedsKmh.length;
  return (
    Math.max(speedsKmh[0]!, meanKmh, speedsKmh.at(-1)!) < AUTO_PAUSE_BELOW_KMH
  );
}

/** Prefers the reported speed, which reacts sooner than displacement. A reported 0 can mean unknown. */
export function estimateSpeedKmh(fixes: readonly RecordedFix[]): number {
  const last = fixes.at(-1)!;
  return getReportedSpeedKmh(last) || calculateImpliedSpeedKmh(fixes[0]!, last);
}

/** Returns null if `fixes` are too close together to show a direction. */
export function estimateHeadingDegrees(
  fixes: readonly RecordedFix[],
): number | null {
  const last = fixes.at(-1)!;
  const origin = fixes.findLast(
    (fix) => calculateDistanceMeters(fix, last) >= MIN_HEADING_DISTANCE_METERS,
  );
  return origin ? calculateBearingDegrees(origin, last) : null;
}
