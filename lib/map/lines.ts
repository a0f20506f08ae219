import type { MapLine } from "./map-view-props";

/** Returns true if `line` is drawn exactly as `previousLine` was. It takes constant time. */
export function isLineUnchanged(
  line: MapLine,
  previousLine: MapLine | undefined,
): boolean {
  return (
    line.id === previousLine?.id &&
    line.points === previousLine.points &&
    line.color === previousLine.color &&
    line.width === previousLine.width
  );
}

/** Omits lines with fewer than two points, such as a track segment that has just started. */
export function selectDrawableLines(lines: readonly MapLine[]): MapLine[] {
  return lines.filter(({ points }) => points.length > 1);
}
