import { randomUUID } from "node:crypto";

import { offsetByMeters, toPosition } from "@/lib/geo/coordinates";

const CENTENNIAL_PARK = { lat: -33.8975, lon: 151.2335 };

/** Returns the position at `fraction` of a semicircle whose length is `distanceMeters`. */
function calculatePosition(fraction, distanceMeters) {
  const radiusMeters = distanceMeters / Math.PI;
  const point = offsetByMeters(
    CENTENNIAL_PARK,
    radiusMeters * (Math.cos(fraction * Math.PI) - 1),
    radiusMeters * Math.sin(fraction * Math.PI),
  );
  return toPosition(point).map((degrees) => Number(degrees.toFixed(6)));
}

/**
 * Returns a NewRide at a steady speed: by default, 12 km in 40 minutes. The track, the end time,
 * the speed and the CO₂ follow `started_at`, `distance_m`, `moving_seconds` and `pointCount`.
 */
export function createRideFixture({
  started_at = "2027-01-04T21:00:00.000Z",
  distance_m = 12_000,
  moving_seconds = 2400,
  pointCount = 13,
  ...overrides
} = {}) {
  const fractions = Array.from(
    { length: pointCount },
    (_, index) => index / (pointCount - 1),
  );
  const calculateOffsets = (total) =>
    fractions.map((fraction) => Math.round(fraction * total));
  const startTimeMs = Date.parse(started_at);

  return {
    id: randomUUID(),
    title: "Morning ride",
    started_at: new Date(startTimeMs).toISOString(),
    ended_at: new Date(startTimeMs + moving_seconds * 1000).toISOString(),
    moving_seconds,
    elapsed_seconds: moving_seconds,
    distance_m,
    avg_speed_kmh: (distance_m / moving_seconds) * 3.6,
    kcal: 317,
    co2_saved_g: Math.round(distance_m * 0.17),
    is_weight_assumed: false,
    route_option_id: null,
    track: {
      type: "LineString",
      coordinates: fractions.map((fraction) =>
        calculatePosition(fraction, distance_m),
      ),
    },
    segment_start_indices: [0],
    time_offsets_s: calculateOffsets(moving_seconds),
    moving_offsets_s: calculateOffsets(moving_seconds),
    distance_offsets_m: calculateOffsets(distance_m),
    ...overrides,
  };
}
