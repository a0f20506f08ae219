import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { LocationState } from "@/lib/location/location-monitor";
import type { LocationPermission } from "@/lib/location/location-service";

import { useAppCore } from "./use-app-core";

export function useLocationPermission(): LocationPermission {
  return useStore(useAppCore().location.store, (state) => state.permission);
}

/** Selects from the location state, and keeps the GPS on while the screen is focused. It never asks for permission. */
export function useWatchedLocation<Selection>(
  selector: (state: LocationState) => Selection,
): Selection {
  const { location } = useAppCore();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) return location.watchPosition();
  }, [isFocused, location]);

  return useStore(location.store, selector);
}
