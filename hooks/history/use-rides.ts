import { createStore, useStore } from "zustand";

import { useRider } from "@/hooks/account/use-rider";
import type { RidesState } from "@/lib/rides/local-rides";
import type { RideSummary } from "@/lib/rides/ride-types";

const GUEST_STORE = createStore<RidesState>(() => ({ summaries: [] }));

/** Returns the rider's rides, newest first. */
export function useRides(): readonly RideSummary[] {
  return useStore(useRider()?.rides.store ?? GUEST_STORE).summaries;
}

export function useRideSummary(rideId: string): RideSummary | undefined {
  return useRides().find(({ id }) => id === rideId);
}
