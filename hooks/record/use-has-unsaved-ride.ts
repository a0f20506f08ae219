import { useRecorder } from "./use-recorder";

/** Returns true from Start until the ride is saved or discarded. */
export function useHasUnsavedRide(): boolean {
  return useRecorder((state) => state.status !== "idle");
}
