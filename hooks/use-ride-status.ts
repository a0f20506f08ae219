import { useShallow } from "zustand/react/shallow";

import { isRideInProgress } from "@/lib/recording/recorder-state";
import {
  listRideWarnings,
  type RidePhase,
  type RideWarning,
  selectRidePhase,
} from "@/lib/recording/ride-status";

import { useLocationPermission } from "./use-location";
import { useRecorder } from "./use-recorder";

export function useIsRiding(): boolean {
  return useRecorder((state) => isRideInProgress(state.status));
}

export function useRidePhase(): RidePhase {
  return useRecorder(selectRidePhase);
}

export function useRideWarnings(): RideWarning[] {
  const permission = useLocationPermission();
  return useRecorder(
    useShallow((state) => listRideWarnings(state, permission)),
  );
}
