import type { Unsubscribe } from "@/lib/services";

import type { LocationFix } from "./location-fix";

/** `not-asked` means that a tap can show the system prompt, and `switched-off` that location is off for the whole device. */
export type LocationPermission =
  | "not-asked"
  | "denied"
  | "switched-off"
  | "approximate"
  | "while-using"
  | "always";

/** Receives one batch. The system keeps the process awake until the promise settles. */
export type TrackingHandler = (fixes: readonly LocationFix[]) => Promise<void>;

export interface LocationService {
  /** Never shows a system prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<void>;
  /** Asks for `always`, or opens the app's settings if the system no longer prompts for it. */
  requestBackgroundPermission(): Promise<void>;
  /** Reports the position while the app is in the foreground. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
  setTrackingHandler(handler: TrackingHandler): void;
  /** Starts, or restarts, delivery to the tracking handler in the foreground and the background. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
}

export function canRecord(permission: LocationPermission): boolean {
  return permission === "while-using" || permission === "always";
}

export function canLocate(permission: LocationPermission): boolean {
  return canRecord(permission) || permission === "approximate";
}
