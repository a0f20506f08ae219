import { offsetByMeters } from "@/lib/geo/coordinates";

export const RIDE_ORIGIN = { lat: -33.8732, lon: 151.2069 };

const lastPositionsByLocation = new WeakMap();

/** Returns `seconds + 1` fixes, one a second, that move north at 5 m/s with 5 m accuracy. */
export function createRideFixes({
  startMs,
  seconds,
  origin = RIDE_ORIGIN,
  ...overrides
}) {
  return Array.from({ length: seconds + 1 }, (_, second) => ({
    ...offsetByMeters(origin, 0, 5 * second),
    timestampMs: startMs + 1000 * second,
    accuracyMeters: 5,
    speedMetersPerSecond: 5,
    ...overrides,
  }));
}

/** Moves `services.clock` by `seconds`, which can be negative, and runs no timers. */
export function advanceClock({ clock }, seconds) {
  clock.getBaseTimeMs ??= clock.getTimeMs;
  clock.offsetMs = (clock.offsetMs ?? 0) + seconds * 1000;
  clock.getTimeMs = () => clock.getBaseTimeMs() + clock.offsetMs;
}

/** Rides north for `seconds`, by default from where the last call ended, and delivers the fixes as one batch. */
export async function rideFor(
  services,
  seconds,
  origin = lastPositionsByLocation.get(services.location),
) {
  const fixes = createRideFixes({
    startMs: services.clock.getTimeMs(),
    seconds,
    origin,
  });
  lastPositionsByLocation.set(services.location, fixes.at(-1));
  advanceClock(services, seconds);
  await services.location.deliverFixes(fixes);
}
