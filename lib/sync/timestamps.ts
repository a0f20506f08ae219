import type { Clock } from "@/lib/services";

// The server returns timestamps in the format of `toISOString()`, so they compare as strings.

export function createTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

/** Returns the `updated_at` of an edit. It is later than `previous` even if `clock` is slow. */
export function createEditTimestamp(clock: Clock, previous?: string): string {
  const earliestTimeMs = (previous ? Date.parse(previous) : 0) + 1;
  return new Date(Math.max(clock.getTimeMs(), earliestTimeMs)).toISOString();
}

export function getEarlierTimestamp(first: string, second: string): string {
  return first < second ? first : second;
}
