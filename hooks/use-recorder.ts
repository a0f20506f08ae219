import { useStore } from "zustand";

import type { RecorderState } from "@/lib/recording/recorder-state";

import { useAppCore } from "./use-app-core";

/** The state changes every second during a ride, so select only what the component shows. */
export function useRecorder<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useStore(useAppCore().recorder.store, selector);
}
