import type { LocationPermission } from "@/lib/location/location-service";
import type { Clock } from "@/lib/services";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createRiderAt, type SimulatedRider } from "./simulated-rider";

export const POSITION_PRESETS = {
  "Sydney Town Hall": { lat: -33.8732, lon: 151.2069 },
  Newcastle: { lat: -32.9272, lon: 151.7765 },
  "Wagga Wagga": { lat: -35.1148, lon: 147.3696 },
};

interface GpsState {
  permission: LocationPermission;
  /** Null means no signal. */
  accuracyMeters: number | null;
  rider: SimulatedRider;
  /** How far playback has moved the phone's clock ahead of real time. */
  clockOffsetMs: number;
}

/** The state of the simulated receiver. It survives a page reload. */
export const useGpsState = create<GpsState>()(
  persist(
    (): GpsState => ({
      permission: "not-asked",
      accuracyMeters: 5,
      rider: createRiderAt(POSITION_PRESETS["Sydney Town Hall"]),
      clockOffsetMs: 0,
    }),
    { name: "preview/gps" },
  ),
);

export const previewClock: Clock = {
  getTimeMs: () => Date.now() + useGpsState.getState().clockOffsetMs,
};

/** Moves the clock forward to `timeMs`, unless it is already later. */
export function advanceClockTo(timeMs: number): void {
  useGpsState.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: Math.max(clockOffsetMs, timeMs - Date.now()),
  }));
}
