import {
  formatDistance,
  METERS_PER_UNIT,
  type Units,
} from "@/lib/format/measurements";
import { i18n } from "@/lib/i18n";

import { formatBadgeAmount } from "./badge-artwork";
import type { LockedBadge } from "./badge-evaluation";

/** Progress as the rider reads it. While a badge is locked, no field reads as complete. */
export interface BadgeProgress {
  fraction: number;
  /** "7/10 rides" */
  text: string;
  /** "7 of 10 rides", because a screen reader speaks "7/10" as a date or a fraction. */
  spokenText: string;
  /** "3 to go" */
  hint: string | null;
}

interface DisplayScale {
  unit: string;
  /** The size of `unit` in the unit of the threshold. */
  unitSize: number;
  isCount: boolean;
}

const DECIMAL_TARGET_LIMIT = 100;
const PENDING_FRACTION = 0.99;

function getDisplayScale(
  { badge, target }: LockedBadge,
  units: Units,
): DisplayScale {
  switch (badge.criterion_type) {
    case "total_km":
    case "single_ride_km":
      return {
        unit: formatDistance(0, units).unit,
        unitSize: METERS_PER_UNIT[units] / 1000,
        isCount: false,
      };
    case "total_co2_kg":
      return {
        unit: i18n.t("common.units.kilograms"),
        unitSize: 1,
        isCount: false,
      };
    case "ride_count":
      return {
        unit: i18n.t("awards.progress.rides", { count: target }),
        unitSize: 1,
        isCount: true,
      };
    case "lesson_count":
    case "topic_complete":
      return {
        unit: i18n.t("awards.progress.lessons", { count: target }),
        unitSize: 1,
        isCount: true,
      };
  }
}

/** Rounds `value` down and `target` up, so that reaching the displayed target always earns the badge. */
function roundAmounts(
  locked: LockedBadge,
  unitSize: number,
): { value: number; target: number } {
  const hasDecimal =
    locked.target / unitSize < DECIMAL_TARGET_LIMIT ||
    !Number.isInteger(locked.target);
  const stepsPerUnit = hasDecimal ? 10 : 1;
  // toPrecision removes the floating-point error that would move an exact amount to the next step.
  const toSteps = (amount: number): number =>
    Number(((amount / unitSize) * stepsPerUnit).toPrecision(12));

  const targetSteps = Math.ceil(toSteps(locked.target));
  const valueSteps = Math.min(
    Math.floor(toSteps(locked.value)),
    targetSteps - 1,
  );
  return {
    value: valueSteps / stepsPerUnit,
    target: targetSteps / stepsPerUnit,
  };
}

function createStatusProgress(text: string, fraction: number): BadgeProgress {
  return { fraction, text, spokenText: text, hint: null };
}

export function describeProgress(
  locked: LockedBadge,
  units: Units,
): BadgeProgress {
  if (locked.target === 0)
    return createStatusProgress(i18n.t("awards.progress.noLessons"), 0);
  // The award waits for a pull to end, or for free storage.
  if (locked.isCriterionMet) {
    return createStatusProgress(
      i18n.t("awards.progress.pending"),
      PENDING_FRACTION,
    );
  }

  const { unit, unitSize, isCount } = getDisplayScale(locked, units);
  const { value, target } = roundAmounts(locked, unitSize);
  const amounts = {
    value: formatBadgeAmount(value),
    target: formatBadgeAmount(target),
    unit,
  };
  const remaining = formatBadgeAmount(target - value);
  return {
    fraction: value / target,
    text: i18n.t("awards.progress.text", amounts),
    spokenText: i18n.t("awards.progress.spoken", amounts),
    hint:
      locked.badge.criterion_type === "single_ride_km"
        ? i18n.t("awards.progress.inOneRide")
        : i18n.t("awards.progress.remaining", {
            amount: isCount ? remaining : `${remaining} ${unit}`,
          }),
  };
}
