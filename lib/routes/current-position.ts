import type { LatLon } from "@/lib/geo/coordinates";
import type {
  LocationMonitor,
  LocationState,
} from "@/lib/location/location-monitor";
import type { LocationPermission } from "@/lib/location/location-service";

import type { SearchFailure } from "./search-failure";

// Admits a Wi-Fi fix indoors, but not a cell tower's, which can be in another suburb.
const MAX_ACCURACY_METERS = 200;
const POSITION_TIMEOUT_MS = 10_000;

/** Returns the failure for a permission that only the system settings can change. */
export function findPermissionFailure(
  permission: LocationPermission,
): SearchFailure | null {
  if (permission === "denied" || permission === "switched-off")
    return "location_off";
  return permission === "approximate" ? "location_approximate" : null;
}

/** Returns the position if it is recent and accurate enough for a route to start there. */
export function selectCurrentPosition({
  position,
  signal,
}: LocationState): LatLon | null {
  const isRecent = signal === "good" || signal === "weak";
  const accuracyMeters = position?.accuracyMeters ?? 0;
  const isAccurate =
    accuracyMeters > 0 && accuracyMeters <= MAX_ACCURACY_METERS;
  return isRecent && isAccurate ? position : null;
}

/** Resolves to the current position as soon as there is one, or to null after `POSITION_TIMEOUT_MS`. */
export function waitForPosition(
  location: LocationMonitor,
): Promise<LatLon | null> {
  return new Promise((resolve) => {
    const stopWatching = location.watchPosition();
    const unsubscribe = location.store.subscribe(checkState);
    const timeoutId = setTimeout(() => endWait(null), POSITION_TIMEOUT_MS);
    checkState(location.store.getState());

    function checkState(state: LocationState): void {
      const position = selectCurrentPosition(state);
      if (position) endWait(position);
    }

    function endWait(position: LatLon | null): void {
      clearTimeout(timeoutId);
      unsubscribe();
      stopWatching();
      resolve(position);
    }
  });
}
