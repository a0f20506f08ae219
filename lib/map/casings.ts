import type { MapLine } from "./map-view-props";

/** Returns a casing for each of `lines`, then `lines`, so that no casing covers a line where two of them meet. */
export function addCasings(
  lines: readonly MapLine[],
  casing: Pick<MapLine, "color" | "width">,
): MapLine[] {
  const casings = lines.map((line) => ({
    ...line,
    ...casing,
    id: `${line.id}-casing`,
  }));
  return [...casings, ...lines];
}
