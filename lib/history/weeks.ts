import { addDays } from "date-fns/addDays";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { isSameDay } from "date-fns/isSameDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { RideSummary } from "@/lib/rides/ride-types";

import { calculateRideTotals } from "./ride-totals";

export interface WeekDay {
  date: Date;
  distanceMeters: number;
  isToday: boolean;
}

export interface WeekSummary {
  /** Monday to Sunday. */
  days: WeekDay[];
  rideCount: number;
  distanceMeters: number;
  streakWeekCount: number;
}

function getWeekStartMs(timeMs: number): number {
  return startOfISOWeek(timeMs).getTime();
}

/** Counts consecutive weeks with a ride. The current week cannot end the streak until it is over. */
function countStreakWeeks(
  rides: readonly RideSummary[],
  nowMs: number,
): number {
  let weekCount = 0;
  // The next ride to extend the streak must start in this range.
  let latestMs = endOfISOWeek(nowMs).getTime();
  let earliestMs = getWeekStartMs(getWeekStartMs(nowMs) - 1);

  for (const ride of rides) {
    const startMs = Date.parse(ride.started_at);
    if (startMs > latestMs) continue;
    if (startMs < earliestMs) break;
    weekCount += 1;
    latestMs = getWeekStartMs(startMs) - 1;
    earliestMs = getWeekStartMs(latestMs);
  }
  return weekCount;
}

/** Summarizes the calendar week of `nowMs` in the device's time zone. `rides` must be newest first. */
export function summarizeWeek(
  rides: readonly RideSummary[],
  nowMs: number,
): WeekSummary {
  const weekStartMs = getWeekStartMs(nowMs);
  const weekEndMs = endOfISOWeek(nowMs).getTime();
  const weekRides = rides.filter((ride) => {
    const startMs = Date.parse(ride.started_at);
    return startMs >= weekStartMs && startMs <= weekEndMs;
  });

  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(weekStartMs, dayIndex);
    const { distanceMeters } = calculateRideTotals(
      weekRides.filter((ride) => isSameDay(ride.started_at, date)),
    );
    return { date, distanceMeters, isToday: isSameDay(date, nowMs) };
  });

  const { rideCount, distanceMeters } = calculateRideTotals(weekRides);
  const streakWeekCount = countStreakWeeks(rides, nowMs);
  return { days, rideCount, distanceMeters, streakWeekCount };
}
