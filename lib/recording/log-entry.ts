import type { LocationFix } from "@/lib/location/location-fix";

/** An accurate fix. Its speed is null or at least 0. */
export type RecordedFix = Omit<LocationFix, "accuracyMeters">;

export interface FinishDetails {
  title: string;
  routeOptionId: string | null;
  /** True if the rider finished at the recovery prompt. */
  isRecovered: boolean;
}

export type RideEvent =
  | { kind: "start" | "pause" | "resume" | "relaunch" }
  | { kind: "fix"; fix: RecordedFix }
  | ({ kind: "finish" } & FinishDetails)
  | { kind: "rename"; title: string };

/** An event with the device time at which the recorder received it. Replaying a ride's entries restores it. */
export type LogEntry = RideEvent & { atMs: number };

type FixRow = [
  atMs: number,
  delayMs: number,
  lat: number,
  lon: number,
  speed: number | null,
];

/** Fixes are nearly all of a log, so they are stored as arrays. */
export type StoredEntry = FixRow | LogEntry;

export function roundToDigits(
  value: number,
  fractionDigitCount: number,
): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
}

/** Rounds to the stored precision, so that a recovered ride equals the live one. */
export function toRecordedFix(fix: LocationFix): RecordedFix {
  const speed = fix.speedMetersPerSecond;
  return {
    lat: roundToDigits(fix.lat, 7),
    lon: roundToDigits(fix.lon, 7),
    timestampMs: Math.round(fix.timestampMs),
    speedMetersPerSecond:
      speed !== null && speed >= 0 ? roundToDigits(speed, 2) : null,
  };
}

export function encodeEntry(entry: LogEntry): StoredEntry {
  if (entry.kind !== "fix") return entry;
  const { atMs, fix } = entry;
  return [
    atMs,
    atMs - fix.timestampMs,
    fix.lat,
    fix.lon,
    fix.speedMetersPerSecond,
  ];
}

export function decodeEntry(storedEntry: StoredEntry): LogEntry {
  if (!Array.isArray(storedEntry)) return storedEntry;
  const [atMs, delayMs, lat, lon, speedMetersPerSecond] = storedEntry;
  return {
    kind: "fix",
    atMs,
    fix: { lat, lon, timestampMs: atMs - delayMs, speedMetersPerSecond },
  };
}
