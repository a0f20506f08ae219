import type { LatLon } from "@/lib/geo/coordinates";
import { simplifyLine } from "@/lib/geo/simplify-line";

import type { TrackPoint } from "./track-builder";

export type TrackLines = readonly (readonly LatLon[])[];

const CHUNK_POINT_COUNT = 100;
const MAX_SIMPLIFIED_VERTEX_COUNT = 1500;
const CHUNK_TOLERANCE_METERS = 1.5;
const MAX_TOLERANCE_METERS = 1000;

function splitAtSegmentStarts(points: readonly TrackPoint[]): LatLon[][] {
  const lines: LatLon[][] = [];
  for (const point of points) {
    if (point.isSegmentStart || lines.length === 0) lines.push([]);
    lines.at(-1)!.push(point);
  }
  return lines;
}

export function countVertices(lines: TrackLines): number {
  return lines.reduce((sum, line) => sum + line.length, 0);
}

/** Leaves a third of the limit free, so that the next compaction is many chunks away. */
function compactLines(lines: TrackLines): TrackLines {
  let compactedLines = lines;
  let toleranceMeters = CHUNK_TOLERANCE_METERS;
  while (
    countVertices(compactedLines) > (MAX_SIMPLIFIED_VERTEX_COUNT * 2) / 3 &&
    toleranceMeters < MAX_TOLERANCE_METERS
  ) {
    toleranceMeters *= 2;
    compactedLines = compactedLines.map((line) =>
      simplifyLine(line, toleranceMeters),
    );
  }
  return compactedLines;
}

/** The track as the map draws it: recent points in full, and older ones simplified to a bounded number of vertices. */
export class LiveTrack {
  private lines: TrackLines = [];
  private lastPoint: TrackPoint | undefined;
  private simplifiedLines: TrackLines = [];
  /** The index of the point that ends `simplifiedLines` and starts the unsimplified tail. */
  private tailIndex = 0;

  /** Returns the same array until `points` changes. Lines before the tail keep their identity between chunks. */
  getLines(points: readonly TrackPoint[]): TrackLines {
    if (points.at(-1) === this.lastPoint) return this.lines;
    this.lastPoint = points.at(-1);

    const isSimplifiedPartCurrent =
      points[this.tailIndex] === this.simplifiedLines.at(-1)?.at(-1);
    if (!isSimplifiedPartCurrent) {
      this.simplifiedLines = [];
      this.tailIndex = 0;
    }
    while (points.length - this.tailIndex > 2 * CHUNK_POINT_COUNT)
      this.simplifyNextChunk(points);

    this.lines = this.simplifiedLines
      .concat(splitAtSegmentStarts(points.slice(this.tailIndex)))
      .filter((line) => line.length > 1);
    return this.lines;
  }

  private simplifyNextChunk(points: readonly TrackPoint[]): void {
    const chunk = points.slice(
      this.tailIndex,
      this.tailIndex + CHUNK_POINT_COUNT + 1,
    );
    this.tailIndex += CHUNK_POINT_COUNT;

    const [continuation = [], ...newLines] = splitAtSegmentStarts(chunk).map(
      (line) => simplifyLine(line, CHUNK_TOLERANCE_METERS),
    );
    const lastLine = this.simplifiedLines.at(-1) ?? [];
    const lines = [
      ...this.simplifiedLines.slice(0, -1),
      lastLine.slice(0, -1).concat(continuation),
      ...newLines,
    ];
    this.simplifiedLines =
      countVertices(lines) > MAX_SIMPLIFIED_VERTEX_COUNT
        ? compactLines(lines)
        : lines;
  }
}
