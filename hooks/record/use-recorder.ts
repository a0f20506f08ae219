import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { RecorderState } from "@/lib/recording/recorder-state";

/** The state changes every second during a ride, so select only what the component shows. */
export function useRecorder<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useStore(useAppCore().recorder.store, selector);
}
