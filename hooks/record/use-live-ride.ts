import { useMemo } from "react";
import { type StoreApi, useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { GuidanceState } from "@/lib/guidance/guidance";
import type { RecorderState } from "@/lib/recording/recorder-state";

/**
 * Like `useStore`, but a change in the background renders only on return to the foreground.
 * Android would otherwise queue a view update for every fix while the screen is off.
 */
function useForegroundStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const { deviceStatus } = useAppCore();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const unsubscribedStore = useMemo(
    () => ({ ...store, subscribe: () => () => {} }),
    [store],
  );
  return useStore(isForeground ? store : unsubscribedStore, selector);
}

/** `useRecorder` for a value that changes with every fix. */
export function useLiveRecorder<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useForegroundStore(useAppCore().recorder.store, selector);
}

/** `useGuidance` for a value that changes with every fix. */
export function useLiveGuidance<Selection>(
  selector: (state: GuidanceState) => Selection,
): Selection {
  return useForegroundStore(useAppCore().guidance.store, selector);
}
