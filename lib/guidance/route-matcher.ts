import {
  calculateBearingDegrees,
  type LatLon,
  projectToMeters,
} from "@/lib/geo/coordinates";
import { findEdgeIndex, type MeasuredLine } from "@/lib/geo/measured-line";

/** The point of one edge that is nearest to a position. */
export interface EdgeMatch {
  offsetMeters: number;
  /** Distance from the position to the edge. */
  deviationMeters: number;
  /** Angle between the edge and the direction of travel, from 0 to 180. It is 0 if the direction is unknown. */
  headingErrorDegrees: number;
}

interface Position extends LatLon {
  headingDegrees: number | null;
}

interface SearchArea {
  fromMeters: number;
  toMeters: number;
  maxDeviationMeters: number;
}

function matchEdge(
  line: MeasuredLine,
  index: number,
  position: Position,
): EdgeMatch {
  const startVertex = line[index]!;
  const endVertex = line[index + 1]!;
  const start = projectToMeters(position, startVertex);
  const end = projectToMeters(position, endVertex);
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  const projection =
    -(start.x * edgeX + start.y * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));

  const bearingDegrees = calculateBearingDegrees(startVertex, endVertex);
  const turnDegrees = Math.abs(
    bearingDegrees - (position.headingDegrees ?? bearingDegrees),
  );
  return {
    offsetMeters:
      startVertex.offsetMeters +
      fraction * (endVertex.offsetMeters - startVertex.offsetMeters),
    deviationMeters: Math.hypot(
      start.x + fraction * edgeX,
      start.y + fraction * edgeY,
    ),
    headingErrorDegrees: Math.min(turnDegrees, 360 - turnDegrees),
  };
}

/** Returns the match in `area` with the lowest finite cost. */
export function findBestMatch(
  line: MeasuredLine,
  position: Position,
  { fromMeters, toMeters, maxDeviationMeters }: SearchArea,
  calculateCost: (match: EdgeMatch) => number,
): EdgeMatch | null {
  let bestMatch: EdgeMatch | null = null;
  let bestCost = Infinity;
  const lastIndex = findEdgeIndex(line, toMeters);
  let index = findEdgeIndex(line, fromMeters);
  while (index <= lastIndex) {
    const match = matchEdge(line, index, position);
    const excessMeters = match.deviationMeters - maxDeviationMeters;
    const isInArea =
      excessMeters <= 0 &&
      match.offsetMeters >= fromMeters &&
      match.offsetMeters <= toMeters;
    const cost = isInArea ? calculateCost(match) : Infinity;
    if (cost < bestCost) {
      bestMatch = match;
      bestCost = cost;
    }
    // The line needs at least `excessMeters` to come within range, so that much of it is skipped.
    index = Math.max(
      index + 1,
      findEdgeIndex(line, line[index + 1]!.offsetMeters + excessMeters),
    );
  }
  return bestMatch;
}
