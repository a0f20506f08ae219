import { calculateDistanceMeters, type LatLon } from "./coordinates";

export interface MeasuredVertex extends LatLon {
  /** Distance along the line from its first vertex. */
  offsetMeters: number;
}

/** A line of at least two vertices that can be addressed by distance. */
export type MeasuredLine = readonly MeasuredVertex[];

export function measureLine(points: readonly LatLon[]): MeasuredLine {
  let offsetMeters = 0;
  return points.map((point, index) => {
    offsetMeters += calculateDistanceMeters(points[index - 1] ?? point, point);
    return { lat: point.lat, lon: point.lon, offsetMeters };
  });
}

export function getLengthMeters(line: MeasuredLine): number {
  return line.at(-1)!.offsetMeters;
}

/** Returns the index of the vertex that starts the edge at `offsetMeters`, clamped to the first and last edge. */
export function findEdgeIndex(
  line: MeasuredLine,
  offsetMeters: number,
): number {
  let low = 0;
  let high = line.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (line[middle]!.offsetMeters <= offsetMeters) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the point at `offsetMeters`, clamped to the ends of the line. */
export function interpolatePoint(
  line: MeasuredLine,
  offsetMeters: number,
): LatLon {
  const index = findEdgeIndex(line, offsetMeters);
  const start = line[index]!;
  const end = line[index + 1]!;
  if (offsetMeters <= start.offsetMeters) return start;
  if (offsetMeters >= end.offsetMeters) return end;
  const fraction =
    (offsetMeters - start.offsetMeters) /
    (end.offsetMeters - start.offsetMeters);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}
