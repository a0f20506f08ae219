import type { LocationPermission } from "@/lib/location/location-service";

import type { RecorderState } from "./recorder-state";

/** `unfinished` is a recovered ride that the rider has neither resumed nor finished. */
export type RidePhase = "recording" | "auto-paused" | "paused" | "unfinished";

export type LocationWarning =
  | Exclude<LocationPermission, "while-using" | "always">
  | "start-failed"
  | "signal-lost"
  | "signal-weak";

/** Returns the phase of a ride in progress. */
export function selectRidePhase(state: RecorderState): RidePhase {
  if (state.isRecovered) return "unfinished";
  if (state.status === "paused") return "paused";
  return state.isAutoPaused ? "auto-paused" : "recording";
}

/** Returns only the root cause: a missing permission also stops updates, which also loses the signal. */
export function findLocationWarning(
  state: RecorderState,
  permission: LocationPermission,
): LocationWarning | null {
  if (permission !== "always" && permission !== "while-using")
    return permission;
  // Location updates can be off until Resume restarts them.
  if (state.isRecovered || state.status === "paused") return null;
  if (state.hasStartError) return "start-failed";
  if (state.signal === "lost") return "signal-lost";
  return state.signal === "weak" ? "signal-weak" : null;
}
