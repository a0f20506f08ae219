import { startOfMonth } from "date-fns/startOfMonth";

import type { RideSummary } from "@/lib/rides/ride-types";

export interface RideMonth {
  startMs: number;
  rides: RideSummary[];
}

/** Groups by the month of each start, in the device's time zone. `rides` must be newest first. */
export function groupRidesByMonth(rides: readonly RideSummary[]): RideMonth[] {
  const months: RideMonth[] = [];
  for (const ride of rides) {
    const rideStartMs = Date.parse(ride.started_at);
    const month = months.at(-1);
    if (month && rideStartMs >= month.startMs) {
      month.rides.push(ride);
    } else {
      const startMs = startOfMonth(rideStartMs).getTime();
      months.push({ startMs, rides: [ride] });
    }
  }
  return months;
}
