import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type LatLon,
  offsetByMeters,
} from "@/lib/geo/coordinates";
import {
  getLengthMeters,
  interpolatePoint,
  type MeasuredLine,
} from "@/lib/geo/measured-line";

/** One second at 18 km/h. Every step has exactly this length. */
export const STEP_METERS = 5;

// The sides of a lap, each followed by a left turn. From Town Hall, the lap circles Surry Hills.
const LOOP_LEGS = [
  { lengthMeters: 700, headingDegrees: 190 },
  { lengthMeters: 600, headingDegrees: 150 },
  { lengthMeters: 500, headingDegrees: 100 },
  { lengthMeters: 700, headingDegrees: 10 },
  { lengthMeters: 600, headingDegrees: 330 },
  { lengthMeters: 500, headingDegrees: 280 },
];
const LOOP_STEP_HEADINGS = LOOP_LEGS.flatMap(
  ({ lengthMeters, headingDegrees }) =>
    Array<number>(lengthMeters / STEP_METERS).fill(headingDegrees),
);

export interface SimulatedRider {
  position: LatLon;
  headingDegrees: number;
  loopStepIndex: number;
  /** The route that `routeOffsetMeters` refers to. */
  routeId: string | null;
  routeOffsetMeters: number;
}

export function createRiderAt({ lat, lon }: LatLon): SimulatedRider {
  return {
    position: { lat, lon },
    headingDegrees: 0,
    loopStepIndex: 0,
    routeId: null,
    routeOffsetMeters: 0,
  };
}

export function stepOnHeading(
  rider: SimulatedRider,
  headingDegrees: number,
): SimulatedRider {
  const radians = (headingDegrees * Math.PI) / 180;
  const position = offsetByMeters(
    rider.position,
    STEP_METERS * Math.sin(radians),
    STEP_METERS * Math.cos(radians),
  );
  return { ...rider, position, headingDegrees };
}

export function stepOnLoop(rider: SimulatedRider): SimulatedRider {
  return {
    ...stepOnHeading(rider, LOOP_STEP_HEADINGS[rider.loopStepIndex]!),
    loopStepIndex: (rider.loopStepIndex + 1) % LOOP_STEP_HEADINGS.length,
  };
}

/** Steps towards the next point of `line` that is a full step away. Returns null at the end of the line. */
export function stepOnRoute(
  rider: SimulatedRider,
  line: MeasuredLine,
): SimulatedRider | null {
  for (
    let offsetMeters = rider.routeOffsetMeters;
    offsetMeters <= getLengthMeters(line);
    offsetMeters += 1
  ) {
    const target = interpolatePoint(line, offsetMeters);
    if (calculateDistanceMeters(rider.position, target) < STEP_METERS) continue;
    return {
      ...stepOnHeading(rider, calculateBearingDegrees(rider.position, target)),
      routeOffsetMeters: offsetMeters,
    };
  }
  return null;
}
