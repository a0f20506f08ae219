import { toPosition } from "@/lib/geo/coordinates";
import {
  getLengthMeters,
  interpolatePoint,
  measureLine,
} from "@/lib/geo/measured-line";

import {
  createLeg,
  createRecordingPhone,
  getPointAt,
  playFixes,
} from "./recording-steps";

function measurePath(path) {
  return measureLine(
    path.map(([eastMeters, northMeters]) =>
      getPointAt(eastMeters, northMeters),
    ),
  );
}

/** Returns a RouteOption through `path`. Each vertex is [metres east, metres north, maneuver kind?, street name?]. */
export function createOptionAlong(path, overrides = {}) {
  const line = measurePath(path);
  const kinds = [
    "depart",
    ...path.slice(1, -1).map(([, , kind]) => kind),
    "arrive",
  ];
  const maneuverIndices = [...kinds.keys()].filter((index) => kinds[index]);
  return {
    id: "route-1",
    label: "easy",
    suited_to: "beginner",
    duration_s: Math.round(getLengthMeters(line) / 4),
    geometry: { type: "LineString", coordinates: line.map(toPosition) },
    maneuvers: maneuverIndices.map((index, order) => ({
      kind: kinds[index],
      street_name: path[index][3] ?? null,
      road_type: path[index][3] ? "quiet" : "cycleway",
      roundabout_exit: null,
      coordinate_index: index,
      distance_m:
        line[maneuverIndices[order + 1] ?? index].offsetMeters -
        line[index].offsetMeters,
    })),
    ...overrides,
  };
}

export async function createGuidedPhone(path, overrides = {}) {
  const phone = await createRecordingPhone();
  await phone.core.routeAttachment.attachRoute({
    option: createOptionAlong(path, overrides),
    destinationName: "Redleaf Beach",
  });
  return phone;
}

/** Returns the fixes of a ride along `path` at 5 m/s that starts now. */
export function createFixesAlong(path) {
  const line = measurePath(path);
  return createLeg(Math.round(getLengthMeters(line) / 5)).map((fix, second) => {
    const { lat, lon } = interpolatePoint(line, 5 * second);
    return { ...fix, lat, lon };
  });
}

export function playPath(phone, ...path) {
  return playFixes(phone, createFixesAlong(path));
}

export function getProgress({ core }) {
  return core.guidance.store.getState().progress;
}

export function getAttachedRoute({ core }) {
  return core.routeAttachment.store.getState().route;
}

export const START = [0, 0];
export const CORNER = [0, 1000, "right", "Park Street"];
export const DESTINATION = [500, 1000];
/** 1 km north, then 500 m east. */
export const ONE_TURN_PATH = [START, CORNER, DESTINATION];
