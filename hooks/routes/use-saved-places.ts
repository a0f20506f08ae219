import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { SavedPlacesState } from "@/lib/routes/saved-places";

export function useSavedPlaces(): SavedPlacesState {
  return useStore(useAppCore().savedPlaces.store);
}
