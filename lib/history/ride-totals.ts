import type { RideSummary } from "@/lib/rides/ride-types";

export interface RideTotals {
  rideCount: number;
  distanceMeters: number;
  kilocalories: number;
  co2SavedGrams: number;
}

/** Sums integers, so that the order of `rides` cannot change a total. */
export function calculateRideTotals(
  rides: readonly Pick<RideSummary, "distance_m" | "kcal" | "co2_saved_g">[],
): RideTotals {
  const totals = {
    rideCount: rides.length,
    distanceMeters: 0,
    kilocalories: 0,
    co2SavedGrams: 0,
  };
  for (const ride of rides) {
    totals.distanceMeters += ride.distance_m;
    totals.kilocalories += ride.kcal;
    totals.co2SavedGrams += ride.co2_saved_g;
  }
  return totals;
}
