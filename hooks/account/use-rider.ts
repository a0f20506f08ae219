import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { Rider } from "@/lib/auth/rider";

/** Returns the signed-in rider, or null for a guest. */
export function useRider(): Rider | null {
  return useStore(useAppCore().session.store, (state) => state.rider);
}

/** Returns true if the rider must sign in again before their data can sync. */
export function useIsSessionExpired(): boolean {
  return useStore(useAppCore().session.store, (state) => state.isExpired);
}
