import type { NewRide } from "./ride-types";

export const MIN_RIDE_METERS = 200;
export const MIN_RIDE_MOVING_SECONDS = 60;
export const ASSUMED_WEIGHT_KG = 70;
/** The emissions of the average car trip that a ride replaces. */
export const CO2_GRAMS_PER_KM = 170;

type RideSize = Pick<NewRide, "distance_m" | "moving_seconds">;

export type RideMetrics = Pick<
  NewRide,
  "avg_speed_kmh" | "kcal" | "co2_saved_g"
> & { is_weight_assumed: boolean };

/** Returns 0 if no time has passed. */
export function calculateSpeedKmh(meters: number, seconds: number): number {
  // Dividing last keeps a speed of exactly 16, 19 or 22 km/h in its MET band.
  return seconds > 0 ? (meters * 3600) / (seconds * 1000) : 0;
}

function getMet(speedKmh: number): number {
  if (speedKmh < 16) return 4;
  if (speedKmh < 19) return 6.8;
  return speedKmh <= 22 ? 8 : 10;
}

export function calculateRideMetrics(
  { distance_m, moving_seconds }: RideSize,
  weightKg: number | null,
): RideMetrics {
  const speedKmh = calculateSpeedKmh(distance_m, moving_seconds);
  const kcalPerHour = getMet(speedKmh) * (weightKg ?? ASSUMED_WEIGHT_KG);
  return {
    avg_speed_kmh: speedKmh,
    kcal: Math.round((kcalPerHour * moving_seconds) / 3600),
    co2_saved_g: Math.round((distance_m * CO2_GRAMS_PER_KM) / 1000),
    is_weight_assumed: weightKg === null,
  };
}

export function isLongEnoughToSave(ride: RideSize): boolean {
  return (
    ride.distance_m >= MIN_RIDE_METERS &&
    ride.moving_seconds >= MIN_RIDE_MOVING_SECONDS
  );
}
