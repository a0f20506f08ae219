import { calculateDistanceMeters, type LatLon } from "@/lib/geo/coordinates";

import type { RecordedFix } from "./log-entry";
import {
  estimateHeadingDegrees,
  estimateSpeedKmh,
  isStationary,
  spansMotionWindow,
} from "./motion";
import type { RideTime } from "./ride-timeline";

interface TrackTotals {
  distanceMeters: number;
  movingMs: number;
}

/** A point at which the rider was moving, with the ride's totals up to it. */
export interface TrackPoint extends LatLon, RideTime, TrackTotals {
  isSegmentStart: boolean;
}

/** Where the rider was at an accepted fix, and how they were moving. */
export interface RiderMotion extends LatLon, Pick<RideTime, "timeOffsetMs"> {
  speedKmh: number;
  headingDegrees: number | null;
}

interface WindowFix extends RecordedFix, RideTime {
  /** The length of the track up to and including this fix. */
  pointCount: number;
}

// A shorter segment is drift: a position that was wrong, or a phone at rest at the recovery prompt.
const MIN_SEGMENT_METERS = 20;
// Keeps drift from switching the auto-pause indicator off and on.
const AUTO_RESUME_METERS = 10;
const MAX_UNCOUNTED_LINE_METERS = 100;

/**
 * Builds the track, distance and moving time from accepted fixes. Each step counts at once, and is
 * removed again if the last 10 s turn out to be a stop.
 */
export class TrackBuilder {
  readonly points: TrackPoint[] = [];
  isAutoPaused = false;

  /** The fewest recent fixes that span 10 s. It never includes a gap. */
  private recentFixes: WindowFix[] = [];
  private segmentStartCount = 0;
  private stopPointCount = 0;
  private lastStepStartCount = 0;
  private hasReportedSpeed = false;
  private headingDegrees: number | null = null;

  getTotals(): TrackTotals {
    return this.points.at(-1) ?? { distanceMeters: 0, movingMs: 0 };
  }

  addFix(recordedFix: RecordedFix, time: RideTime): RiderMotion {
    const fix = this.createWindowFix(recordedFix, time);
    const previous = this.recentFixes.at(-1);
    const isAfterGap =
      previous !== undefined && spansMotionWindow(previous, fix);

    this.lastStepStartCount = this.points.length;
    if (previous) this.addStep(previous, fix);
    fix.pointCount = this.points.length;
    this.slideWindow(fix);
    this.updateAutoPause();

    const speedKmh = this.isAutoPaused ? 0 : estimateSpeedKmh(this.recentFixes);
    if (!this.isAutoPaused)
      this.headingDegrees =
        estimateHeadingDegrees(this.recentFixes) ?? this.headingDegrees;
    if (isAfterGap) this.recentFixes.shift();

    const { lat, lon, timeOffsetMs } = fix;
    return {
      lat,
      lon,
      timeOffsetMs,
      speedKmh,
      headingDegrees: this.headingDegrees,
    };
  }

  /** Removes the step to the last fix, which turned out to be an outlier. Call `endSegment` next. */
  removeLastStep(): void {
    this.points.splice(this.lastStepStartCount);
  }

  endSegment(): void {
    if (this.getMetersSince(this.segmentStartCount) < MIN_SEGMENT_METERS)
      this.points.splice(this.segmentStartCount);
    this.segmentStartCount = this.points.length;
    this.recentFixes = [];
    this.isAutoPaused = false;
    this.headingDegrees = null;
  }

  private createWindowFix(fix: RecordedFix, time: RideTime): WindowFix {
    // Android reports an unknown speed as 0, so 0 counts only from a receiver that has reported more.
    this.hasReportedSpeed ||= Boolean(fix.speedMetersPerSecond);
    return {
      lat: fix.lat,
      lon: fix.lon,
      timestampMs: fix.timestampMs,
      speedMetersPerSecond: this.hasReportedSpeed
        ? fix.speedMetersPerSecond
        : null,
      timeOffsetMs: time.timeOffsetMs,
      elapsedMs: time.elapsedMs,
      pointCount: this.points.length,
    };
  }

  private getMetersSince(pointCount: number): number {
    return (
      this.getTotals().distanceMeters -
      (this.points[pointCount - 1]?.distanceMeters ?? 0)
    );
  }

  private addStep(from: WindowFix, to: WindowFix): void {
    const totals = this.getTotals();
    const lastPoint =
      this.points.length > this.segmentStartCount
        ? this.points.at(-1)
        : undefined;
    if (lastPoint?.timeOffsetMs !== from.timeOffsetMs) {
      const isSegmentStart =
        !lastPoint ||
        calculateDistanceMeters(lastPoint, from) > MAX_UNCOUNTED_LINE_METERS;
      this.points.push(createPoint(from, totals, isSegmentStart));
    }
    const distanceMeters =
      totals.distanceMeters + calculateDistanceMeters(from, to);
    const movingMs = totals.movingMs + to.timestampMs - from.timestampMs;
    this.points.push(createPoint(to, { distanceMeters, movingMs }, false));
  }

  private slideWindow(fix: WindowFix): void {
    const { recentFixes } = this;
    recentFixes.push(fix);
    while (recentFixes[1] && spansMotionWindow(recentFixes[1], fix))
      recentFixes.shift();
  }

  private updateAutoPause(): void {
    const { recentFixes } = this;
    const isLongEnough =
      this.isAutoPaused ||
      spansMotionWindow(recentFixes[0]!, recentFixes.at(-1)!);
    if (isLongEnough && isStationary(recentFixes)) {
      this.removeRecentSteps();
      this.isAutoPaused = true;
    } else if (this.getMetersSince(this.stopPointCount) >= AUTO_RESUME_METERS) {
      this.isAutoPaused = false;
    }
  }

  private removeRecentSteps(): void {
    this.stopPointCount = this.recentFixes[0]!.pointCount;
    this.points.splice(this.stopPointCount);
    for (const fix of this.recentFixes) fix.pointCount = this.stopPointCount;
  }
}

function createPoint(
  { lat, lon, timeOffsetMs, elapsedMs }: WindowFix,
  { distanceMeters, movingMs }: TrackTotals,
  isSegmentStart: boolean,
): TrackPoint {
  return {
    lat,
    lon,
    timeOffsetMs,
    elapsedMs,
    distanceMeters,
    movingMs,
    isSegmentStart,
  };
}
