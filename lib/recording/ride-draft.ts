import { i18n } from "@/lib/i18n";
import type { RideMetrics } from "@/lib/rides/ride-metrics";
import { findTitleError } from "@/lib/rides/ride-title";
import type { NewRide, RideTrack } from "@/lib/rides/ride-types";

import { roundToDigits } from "./log-entry";
import type { Recording } from "./recording";
import type { TrackPoint } from "./track-builder";

/** A finished ride that has not been saved. Its track is empty if the rider never moved. */
export type RideDraft = NewRide & RideMetrics;

export type RideMeasurements = Omit<
  NewRide,
  "id" | "title" | "route_option_id" | keyof RideMetrics
>;

// The server refuses a track of over 150,000 points.
const MAX_TRACK_POINT_COUNT = 100_000;

function getPartOfDay(
  hour: number,
): "morning" | "afternoon" | "evening" | "night" {
  if (hour < 4 || hour >= 21) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

export function createDefaultTitle(
  startedAtMs: number,
  destination?: string,
): string {
  if (destination) {
    const title = i18n.t("recording.defaultTitle.destination", { destination });
    if (!findTitleError(title)) return title;
  }
  return i18n.t(
    `recording.defaultTitle.${getPartOfDay(new Date(startedAtMs).getHours())}`,
  );
}

/** Keeps evenly spaced points and both ends of each segment. Totals are cumulative, so they do not change. */
function downsamplePoints(points: readonly TrackPoint[]): TrackPoint[] {
  const stride = Math.ceil(points.length / MAX_TRACK_POINT_COUNT);
  return points.filter(
    (point, index) =>
      index % stride === 0 ||
      point.isSegmentStart ||
      (points[index + 1]?.isSegmentStart ?? true),
  );
}

function createRideTrack(points: readonly TrackPoint[]): RideTrack {
  return {
    track: {
      type: "LineString",
      coordinates: points.map(({ lat, lon }) => [
        roundToDigits(lon, 6),
        roundToDigits(lat, 6),
      ]),
    },
    segment_start_indices: points.flatMap((point, index) =>
      point.isSegmentStart ? [index] : [],
    ),
    time_offsets_s: points.map((point) =>
      roundToDigits(point.timeOffsetMs / 1000, 1),
    ),
    distance_offsets_m: points.map((point) =>
      roundToDigits(point.distanceMeters, 1),
    ),
    moving_offsets_s: points.map((point) =>
      roundToDigits(point.movingMs / 1000, 1),
    ),
  };
}

export function measureRide(recording: Recording): RideMeasurements {
  const { startedAtMs, track } = recording;
  const { distanceMeters, movingMs } = track.getTotals();
  const endTime = recording.getEndTime();
  return {
    started_at: new Date(startedAtMs).toISOString(),
    ended_at: new Date(startedAtMs + endTime.timeOffsetMs).toISOString(),
    distance_m: Math.round(distanceMeters),
    moving_seconds: Math.round(movingMs / 1000),
    elapsed_seconds: Math.round(Math.max(endTime.elapsedMs, movingMs) / 1000),
    ...createRideTrack(downsamplePoints(track.points)),
  };
}
