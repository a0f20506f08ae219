import type { LatLon } from "@/lib/geo/coordinates";
import type { GpsSignal } from "@/lib/location/location-fix";

import type { TrackLines } from "./live-track";
import type { RecordingStatus } from "./recording";
import type { RideDraft } from "./ride-draft";

type RecorderStatus = "idle" | "starting" | RecordingStatus;

export interface RecorderState {
  status: RecorderStatus;
  /** True from a launch that finds an unfinished ride until Resume or Finish. Fixes are recorded meanwhile. */
  isRecovered: boolean;
  isAutoPaused: boolean;
  signal: GpsSignal;
  /** True if location updates failed to start. `startRide` or `resumeRide` tries again. */
  hasStartError: boolean;
  /** True while part of the ride is only in memory. */
  hasStorageError: boolean;
  elapsedSeconds: number;
  movingSeconds: number;
  distanceMeters: number;
  /** Null while paused, or without a recent fix. */
  speedKmh: number | null;
  averageSpeedKmh: number;
  position: LatLon | null;
  headingDegrees: number | null;
  /** A bounded number of vertices. The line that changes with each fix is last. */
  track: TrackLines;
  /** Set while `status` is `finished`. */
  draft: RideDraft | null;
}

export const IDLE_STATE: RecorderState = {
  status: "idle",
  isRecovered: false,
  isAutoPaused: false,
  signal: "searching",
  hasStartError: false,
  hasStorageError: false,
  elapsedSeconds: 0,
  movingSeconds: 0,
  distanceMeters: 0,
  speedKmh: null,
  averageSpeedKmh: 0,
  position: null,
  headingDegrees: null,
  track: [],
  draft: null,
};

export function isRideInProgress(status: RecorderStatus): boolean {
  return status === "recording" || status === "paused";
}
