import { FakeLocationService } from "@/dev/fakes/fake-location-service";

import { createFakeServices } from "./create-fake-services";
import { createRideFixes } from "./fix-fixtures";

export const PARRAMATTA = {
  id: "parramatta",
  name: "Parramatta",
  kind: "suburb",
  suburb: null,
  lat: -33.815,
  lon: 151.003,
};

export const REDFERN_STATION = {
  id: "redfern-station",
  name: "Redfern Station",
  kind: "station",
  suburb: "Eveleigh",
  lat: -33.8923,
  lon: 151.1982,
};

const ABILITIES_BY_LABEL = {
  easy: "beginner",
  balanced: "intermediate",
  direct: "confident",
};

export function createManeuverFixture(overrides = {}) {
  return {
    kind: "left",
    street_name: "Hill Road",
    road_type: "quiet",
    roundabout_exit: null,
    coordinate_index: 1,
    distance_m: 600,
    ...overrides,
  };
}

export function createWarningFixture(kind, overrides = {}) {
  return { kind, distance_m: 300, count: 1, street_names: [], ...overrides };
}

/** Returns an option from Sydney Town Hall to Parramatta: a cycleway, then a quiet street. */
export function createOptionFixture(label = "easy", overrides = {}) {
  return {
    id: `${label}-id`,
    label,
    suited_to: ABILITIES_BY_LABEL[label],
    distance_m: 24_000,
    duration_s: 5400,
    geometry: {
      type: "LineString",
      coordinates: [
        [151.2069, -33.8732],
        [151.1, -33.88],
        [151.003, -33.815],
      ],
    },
    ascent_m: 185,
    elevation_profile: [
      { distance_m: 0, elevation_m: 30 },
      { distance_m: 24_000, elevation_m: 8 },
    ],
    road_segments: [
      { road_type: "cycleway", start_index: 0, end_index: 1, distance_m: 9000 },
      { road_type: "quiet", start_index: 1, end_index: 2, distance_m: 15_000 },
    ],
    warnings: [],
    maneuvers: [
      createManeuverFixture({ kind: "depart", coordinate_index: 0 }),
      createManeuverFixture(),
      createManeuverFixture({ kind: "arrive", coordinate_index: 2 }),
    ],
    features: [],
    ...overrides,
  };
}

/** Returns services whose API suggests two places and finds three routes. */
export function createPlannerServices(permission = "always") {
  const services = createFakeServices({
    location: new FakeLocationService(permission),
  });
  services.http.places = [PARRAMATTA, REDFERN_STATION];
  services.http.routes = Object.keys(ABILITIES_BY_LABEL).map((label) =>
    createOptionFixture(label),
  );
  return services;
}

/** Gives the location watchers one fix, by default at Sydney Town Hall. */
export function reportPosition({ clock, location }, overrides = {}) {
  const startMs = clock.getTimeMs();
  const [fix] = createRideFixes({ startMs, seconds: 0, ...overrides });
  location.notifyWatchers(fix);
}
