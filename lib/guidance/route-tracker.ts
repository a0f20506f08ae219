import type { Maneuver, RouteOption } from "@/lib/api/types";
import { calculateDistanceMeters, toLatLon } from "@/lib/geo/coordinates";
import {
  getLengthMeters,
  type MeasuredLine,
  measureLine,
} from "@/lib/geo/measured-line";
import type { RiderMotion } from "@/lib/recording/track-builder";

import { type EdgeMatch, findBestMatch } from "./route-matcher";

/** `approaching` means that the rider has not joined the route yet. */
export type RouteStatus = "approaching" | "on-route" | "off-route" | "arrived";

export interface RouteProgress {
  status: RouteStatus;
  nextManeuver: Maneuver;
  metersToManeuver: number;
  /** Distance along the route from its start. */
  progressMeters: number;
  remainingMeters: number;
  remainingSeconds: number;
}

const OFF_ROUTE_METERS = 40;
const OFF_ROUTE_DELAY_MS = 5000;
const JOIN_METERS = 25;
const JOIN_MAX_HEADING_ERROR_DEGREES = 60;
const MAX_RETREAT_FROM_START_METERS = 100;
const ARRIVAL_METERS = 25;
// Keeps a turn on the banner while the rider waits at its intersection.
const MANEUVER_PASSED_METERS = 15;
const SEARCH_MARGIN_METERS = 40;

// Matching costs, in metres of deviation.
const COST_PER_UNEXPECTED_METER = 0.3;
const COST_PER_HEADING_DEGREE = 0.2;
const COST_PER_SKIPPED_METER = 0.05;

/** Follows a rider along one route. */
export class RouteTracker {
  private readonly line: MeasuredLine;
  private status: RouteStatus;
  private progressMeters: number;
  private lastMatchedMotion: RiderMotion | null = null;
  private unmatchedSinceMs: number | null = null;
  private closestToStartMeters = Infinity;

  /** `storedProgressMeters` is null for a route that the rider has not joined. */
  constructor(
    private readonly option: RouteOption,
    storedProgressMeters: number | null,
  ) {
    this.line = measureLine(option.geometry.coordinates.map(toLatLon));
    this.status = storedProgressMeters === null ? "approaching" : "on-route";
    this.progressMeters = storedProgressMeters ?? 0;
    if (storedProgressMeters === getLengthMeters(this.line)) this.markArrived();
  }

  addMotion(motion: RiderMotion): void {
    const isDrift = this.lastMatchedMotion !== null && motion.speedKmh === 0;
    if (this.status === "arrived" || isDrift) return;
    const match = this.lastMatchedMotion
      ? this.matchNearProgress(this.lastMatchedMotion, motion)
      : this.matchAnywhere(motion);
    if (match) this.advanceToMatch(match, motion);
    else if (this.hasLeftRoute(motion)) {
      this.status = "off-route";
      this.lastMatchedMotion = null;
    }

    const isAtDestination =
      calculateDistanceMeters(motion, this.line.at(-1)!) <= ARRIVAL_METERS;
    if (this.status === "off-route" && isAtDestination) this.markArrived();
  }

  getProgress(): RouteProgress {
    const { line, option, progressMeters, status } = this;
    const getOffsetMeters = (maneuver: Maneuver): number =>
      line[maneuver.coordinate_index]!.offsetMeters;
    const nextManeuver =
      option.maneuvers.find(
        (maneuver) =>
          maneuver.kind !== "depart" &&
          getOffsetMeters(maneuver) + MANEUVER_PASSED_METERS > progressMeters,
      ) ?? option.maneuvers.at(-1)!;
    const remainingMeters = getLengthMeters(line) - progressMeters;
    return {
      status,
      nextManeuver,
      metersToManeuver: Math.max(
        0,
        getOffsetMeters(nextManeuver) - progressMeters,
      ),
      progressMeters,
      remainingMeters,
      remainingSeconds:
        (option.duration_s * remainingMeters) / getLengthMeters(line),
    };
  }

  /** Searches only as far as the rider can have travelled, so that a later pass of the same place cannot match. */
  private matchNearProgress(
    previous: RiderMotion,
    motion: RiderMotion,
  ): EdgeMatch | null {
    const movedMeters = calculateDistanceMeters(previous, motion);
    const expectedMeters = this.progressMeters + movedMeters;
    const area = {
      fromMeters: this.progressMeters - SEARCH_MARGIN_METERS,
      // Between distant fixes, a winding route is longer than the straight line.
      toMeters: expectedMeters + movedMeters + SEARCH_MARGIN_METERS,
      maxDeviationMeters: OFF_ROUTE_METERS,
    };
    return findBestMatch(
      this.line,
      motion,
      area,
      (match) =>
        match.deviationMeters +
        COST_PER_UNEXPECTED_METER *
          Math.abs(match.offsetMeters - expectedMeters) +
        COST_PER_HEADING_DEGREE * match.headingErrorDegrees,
    );
  }

  /** Joining needs travel along the route: crossing it is not enough. */
  private matchAnywhere(motion: RiderMotion): EdgeMatch | null {
    const area = {
      fromMeters: 0,
      toMeters: Infinity,
      maxDeviationMeters: JOIN_METERS,
    };
    return findBestMatch(this.line, motion, area, (match) =>
      match.headingErrorDegrees > JOIN_MAX_HEADING_ERROR_DEGREES
        ? Infinity
        : match.deviationMeters +
          COST_PER_SKIPPED_METER *
            Math.abs(match.offsetMeters - this.progressMeters),
    );
  }

  private advanceToMatch(
    { offsetMeters }: EdgeMatch,
    motion: RiderMotion,
  ): void {
    // Only joining the route can move progress backwards.
    this.progressMeters = this.lastMatchedMotion
      ? Math.max(this.progressMeters, offsetMeters)
      : offsetMeters;
    this.lastMatchedMotion = motion;
    this.unmatchedSinceMs = null;
    this.status = "on-route";
    if (getLengthMeters(this.line) - this.progressMeters <= ARRIVAL_METERS)
      this.markArrived();
  }

  private markArrived(): void {
    this.status = "arrived";
    this.progressMeters = getLengthMeters(this.line);
  }

  private hasLeftRoute(motion: RiderMotion): boolean {
    if (this.status === "approaching") {
      const toStartMeters = calculateDistanceMeters(motion, this.line[0]!);
      this.closestToStartMeters = Math.min(
        this.closestToStartMeters,
        toStartMeters,
      );
      return (
        toStartMeters >
        this.closestToStartMeters + MAX_RETREAT_FROM_START_METERS
      );
    }
    this.unmatchedSinceMs ??= motion.timeOffsetMs;
    return motion.timeOffsetMs - this.unmatchedSinceMs >= OFF_ROUTE_DELAY_MS;
  }
}
