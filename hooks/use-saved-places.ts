import { useStore } from "zustand";

import type { SavedPlacesState } from "@/lib/routes/saved-places";

import { useAppCore } from "./use-app-core";

export function useSavedPlaces(): SavedPlacesState {
  return useStore(useAppCore().savedPlaces.store);
}
