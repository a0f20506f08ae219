import { METERS_PER_UNIT, type Units } from "@/lib/format/measurements";

/** In the rider's units. */
export const MIN_GOAL = 1;
export const MAX_GOAL = 2000;
export const GOAL_PRESETS: Record<Units, readonly number[]> = {
  km: [20, 50, 100],
  mi: [10, 30, 60],
};

type GoalResult =
  | { goalMeters: number; error?: undefined }
  | { goalMeters?: undefined; error: "notNumber" | "outOfRange" };

const THOUSANDS_SEPARATOR_PATTERN = /^([1-9]\d*),(?=\d{3}(?!\d))/;
const DISTANCE_PATTERN =
  /^(-?\d+(?:[.,]\d*)?)\s*(?:(k|kms?|kilomet(?:re|er)s?)|(mi|miles?))?$/i;

/** Parses a typed distance, such as "32,5", "1,000" or "20 miles". A number with no unit is in `units`. */
export function parseWeeklyGoal(text: string, units: Units): GoalResult {
  const [, numberText, kilometersText, milesText] =
    DISTANCE_PATTERN.exec(
      text.trim().replace(THOUSANDS_SEPARATOR_PATTERN, "$1"),
    ) ?? [];
  if (numberText === undefined) return { error: "notNumber" };

  let typedUnits = units;
  if (kilometersText) typedUnits = "km";
  if (milesText) typedUnits = "mi";
  const meters =
    Number(numberText.replace(",", ".")) * METERS_PER_UNIT[typedUnits];
  const amount = meters / METERS_PER_UNIT[units];
  if (amount < MIN_GOAL || amount > MAX_GOAL) return { error: "outOfRange" };
  return { goalMeters: Math.round(meters) };
}
