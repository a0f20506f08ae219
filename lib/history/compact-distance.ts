import {
  formatDistance,
  type Measurement,
  type Units,
} from "@/lib/format/measurements";

/** Formats a goal or the end of a split, with no zero fraction: "30 km", "32.5 km". */
export function formatCompactDistance(
  meters: number,
  units: Units,
): Measurement {
  const distance = formatDistance(meters, units);
  const value = distance.value.replace(/\.0$/, "");
  return { value, unit: distance.unit, text: `${value} ${distance.unit}` };
}
