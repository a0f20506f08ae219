import type { LatLon } from "@/lib/geo/coordinates";

export interface LocationFix extends LatLon {
  /** From the receiver's clock, which can differ from the device's. */
  timestampMs: number;
  /** Zero or negative when unknown. */
  accuracyMeters: number;
  /** Null or negative when unknown. Android reports an unknown speed as 0. */
  speedMetersPerSecond: number | null;
}

/** `searching`: no fix yet. `weak`: only inaccurate fixes. `lost`: no fix for `SIGNAL_TIMEOUT_MS`. */
export type GpsSignal = "searching" | "good" | "weak" | "lost";

export const SIGNAL_TIMEOUT_MS = 30_000;

const MAX_ACCURACY_METERS = 30;

/** Returns false for coordinates out of range, and for the 0,0 of a receiver that has no position. */
export function hasValidCoordinates({ lat, lon }: LatLon): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  );
}

export function isAccurateFix(fix: LocationFix): boolean {
  return (
    hasValidCoordinates(fix) &&
    fix.accuracyMeters > 0 &&
    fix.accuracyMeters <= MAX_ACCURACY_METERS
  );
}
