import { useLocationPermission } from "@/hooks/use-location";
import { isRideInProgress } from "@/lib/recording/recorder-state";
import {
  findLocationWarning,
  type LocationWarning,
  type RidePhase,
  selectRidePhase,
} from "@/lib/recording/ride-status";

import { useRecorder } from "./use-recorder";

export function useIsRiding(): boolean {
  return useRecorder((state) => isRideInProgress(state.status));
}

export function useRidePhase(): RidePhase {
  return useRecorder(selectRidePhase);
}

export function useLocationWarning(): LocationWarning | null {
  const permission = useLocationPermission();
  return useRecorder((state) => findLocationWarning(state, permission));
}
