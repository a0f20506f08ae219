export const MIN_WEIGHT_KG = 30;
export const MAX_WEIGHT_KG = 250;

type WeightError = "notNumber" | "notKilograms" | "outOfRange";

type WeightResult =
  | { weightKg: number | null; error?: undefined }
  | { weightKg?: undefined; error: WeightError };

const KILOGRAMS_PATTERN =
  /^(-?\d+(?:[.,]\d*)?)\s*(?:(?:kg|kilo|kilogram)s?\.?)?$/i;
const IMPERIAL_UNIT_PATTERN = /\d\s*(?:lb|pound|st|stone)s?(?![a-z])/i;

/** Parses a typed weight, such as "72,5" or "72 kg", to 0.1 kg. Blank text means no weight. */
export function parseWeight(text: string): WeightResult {
  const trimmedText = text.trim();
  if (trimmedText === "") return { weightKg: null };
  if (IMPERIAL_UNIT_PATTERN.test(trimmedText)) return { error: "notKilograms" };

  const numberText = KILOGRAMS_PATTERN.exec(trimmedText)?.[1];
  if (numberText === undefined) return { error: "notNumber" };

  const weightKg = Number(numberText.replace(",", "."));
  if (weightKg < MIN_WEIGHT_KG || weightKg > MAX_WEIGHT_KG) {
    return { error: "outOfRange" };
  }
  return { weightKg: Math.round(weightKg * 10) / 10 };
}
