import type { RideSummary } from "@/lib/rides/ride-types";

/** A roll down one hill would otherwise hold the speed record. */
const MIN_SPEED_RECORD_METERS = 5000;

export type RecordField = "distance_m" | "moving_seconds" | "avg_speed_kmh";

export interface PersonalBest {
  field: RecordField;
  rideId: string;
  value: number;
  nextBestValue: number;
}

function findBest(
  rides: readonly RideSummary[],
  field: RecordField,
): PersonalBest | null {
  if (rides.length < 2) return null;
  const bestRide = rides.reduce((best, ride) =>
    ride[field] >= best[field] ? ride : best,
  );
  const nextBestValue = rides
    .filter((ride) => ride !== bestRide)
    .reduce((maximum, ride) => Math.max(maximum, ride[field]), 0);
  return { field, rideId: bestRide.id, value: bestRide[field], nextBestValue };
}

/** Returns the records that at least two rides compete for. `rides` must be newest first; the earliest wins a tie. */
export function findPersonalBests(
  rides: readonly RideSummary[],
): PersonalBest[] {
  const longRides = rides.filter(
    (ride) => ride.distance_m >= MIN_SPEED_RECORD_METERS,
  );
  return [
    findBest(rides, "distance_m"),
    findBest(rides, "moving_seconds"),
    findBest(longRides, "avg_speed_kmh"),
  ].filter((best) => best !== null);
}
