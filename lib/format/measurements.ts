import { i18n } from "@/lib/i18n";

export type Units = "km" | "mi";

/** A formatted quantity. `value` and `unit` are separate for views that style them differently. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

export const METERS_PER_UNIT: Record<Units, number> = {
  km: 1000,
  mi: 1609.344,
};
export const METERS_PER_FOOT = 0.3048;

// Constructing an Intl.NumberFormat is slow on Hermes, so each precision has one instance.
const NUMBER_FORMATS = {
  0: createNumberFormat(0),
  1: createNumberFormat(1),
  2: createNumberFormat(2),
};

type FractionDigitCount = keyof typeof NUMBER_FORMATS;

function createNumberFormat(fractionDigitCount: number): Intl.NumberFormat {
  return new Intl.NumberFormat("en-AU", {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

export function formatNumber(
  value: number,
  fractionDigitCount: FractionDigitCount = 0,
): string {
  return NUMBER_FORMATS[fractionDigitCount].format(value);
}

function createMeasurement(
  amount: number,
  fractionDigitCount: FractionDigitCount,
  unit: string,
): Measurement {
  const value = formatNumber(amount, fractionDigitCount);
  return { value, unit, text: `${value} ${unit}` };
}

/** Formats the length of a ride or route: "12.0 km", or "1,204 km" from 1,000. */
export function formatDistance(meters: number, units: Units): Measurement {
  const amount = meters / METERS_PER_UNIT[units];
  const unit = i18n.t(
    units === "km" ? "common.units.kilometres" : "common.units.miles",
  );
  return createMeasurement(amount, amount < 1000 ? 1 : 0, unit);
}

function formatSmallLength(
  meters: number,
  units: Units,
  roundingStep: number,
): Measurement {
  const amount = units === "km" ? meters : meters / METERS_PER_FOOT;
  const unit = i18n.t(
    units === "km" ? "common.units.metres" : "common.units.feet",
  );
  // Adding 0 turns the -0 of a small negative amount into 0.
  return createMeasurement(
    Math.round(amount / roundingStep) * roundingStep + 0,
    0,
    unit,
  );
}

/** Formats a distance that may be short, such as to a turn: "180 m", "1.2 km", "300 ft". */
export function formatShortDistance(meters: number, units: Units): Measurement {
  const largeUnitFromMeters = units === "km" ? 995 : METERS_PER_UNIT.mi / 10;
  if (meters >= largeUnitFromMeters) return formatDistance(meters, units);
  return formatSmallLength(meters, units, meters < 10 ? 1 : 10);
}

export function formatElevation(meters: number, units: Units): Measurement {
  return formatSmallLength(meters, units, 1);
}

export function formatSpeed(speedKmh: number, units: Units): Measurement {
  const unit = i18n.t(
    units === "km"
      ? "common.units.kilometresPerHour"
      : "common.units.milesPerHour",
  );
  return createMeasurement((speedKmh * 1000) / METERS_PER_UNIT[units], 1, unit);
}

export function formatCalories(kilocalories: number): Measurement {
  return createMeasurement(
    kilocalories,
    0,
    i18n.t("common.units.kilocalories"),
  );
}

/** Formats a mass of CO₂: "2.04 kg", or "120 kg" from 100. */
export function formatCo2(grams: number): Measurement {
  const kilograms = grams / 1000;
  return createMeasurement(
    kilograms,
    kilograms < 100 ? 2 : 0,
    i18n.t("common.units.kilograms"),
  );
}
