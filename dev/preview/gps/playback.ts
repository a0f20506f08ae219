import {
  calculateDistanceMeters,
  type LatLon,
  toLatLon,
} from "@/lib/geo/coordinates";
import { type MeasuredLine, measureLine } from "@/lib/geo/measured-line";
import type { AttachedRoute } from "@/lib/guidance/route-attachment";

import { advanceClockTo, previewClock, useGpsState } from "./gps-state";
import { previewLocation } from "./preview-location-service";
import {
  createRiderAt,
  type SimulatedRider,
  STEP_METERS,
  stepOnHeading,
  stepOnLoop,
  stepOnRoute,
} from "./simulated-rider";

const MAX_APPROACH_METERS = 500;

/** Takes up to `stepCount` steps and reports them. Returns false if `takeStep` returned null. */
async function playSteps(
  stepCount: number,
  takeStep: (rider: SimulatedRider) => SimulatedRider | null,
): Promise<boolean> {
  let { rider } = useGpsState.getState();
  const positions = [rider.position];
  while (positions.length <= stepCount) {
    const nextRider = takeStep(rider);
    if (!nextRider) break;
    rider = nextRider;
    positions.push(rider.position);
  }
  useGpsState.setState({ rider });
  await previewLocation.reportMovement(positions);
  return positions.length > stepCount;
}

/** Returns the line of `route`. A rider who is far from the start of a new route jumps to it. */
function joinRoute({ option }: AttachedRoute): MeasuredLine {
  const line = measureLine(option.geometry.coordinates.map(toLatLon));
  const { rider } = useGpsState.getState();
  if (rider.routeId !== option.id) {
    const isNearby =
      calculateDistanceMeters(rider.position, line[0]!) <= MAX_APPROACH_METERS;
    if (!isNearby) previewLocation.resetBatchTime();
    useGpsState.setState({
      rider: {
        ...createRiderAt(isNearby ? rider.position : line[0]!),
        routeId: option.id,
      },
    });
  }
  return line;
}

/** Rides `route`, or a loop without one. Returns false at the end of the route. */
export function rideSeconds(
  seconds: number,
  route: AttachedRoute | null,
): Promise<boolean> {
  const line = route && joinRoute(route);
  return playSteps(
    seconds,
    line ? (rider) => stepOnRoute(rider, line) : stepOnLoop,
  );
}

/** Rides exactly `meters`: along `route` while it lasts, then on a loop. */
export async function rideDistance(
  meters: number,
  route: AttachedRoute | null,
): Promise<void> {
  const line = route && joinRoute(route);
  let isOnRoute = true;
  await playSteps(Math.round(meters / STEP_METERS), (rider) => {
    const nextRider = line && isOnRoute ? stepOnRoute(rider, line) : null;
    isOnRoute = nextRider !== null;
    return nextRider ?? stepOnLoop(rider);
  });
}

/** Turns left and rides straight for `meters`. */
export async function leaveRoute(meters: number): Promise<void> {
  const headingDegrees = useGpsState.getState().rider.headingDegrees - 90;
  await playSteps(meters / STEP_METERS, (rider) => ({
    ...rider,
    position: stepOnHeading(rider, headingDegrees).position,
  }));
}

export function standStill(seconds: number): Promise<void> {
  advanceClockTo(previewClock.getTimeMs() + seconds * 1000);
  return previewLocation.reportStandstill();
}

export function jumpToPosition(position: LatLon): Promise<void> {
  useGpsState.setState({ rider: createRiderAt(position) });
  previewLocation.resetBatchTime();
  return previewLocation.reportStandstill();
}
