import { startOfDay } from "date-fns/startOfDay";
import { useIsFocused } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useAppCore } from "./use-app-core";
import { useServices } from "./use-services";

// Polling, unlike a timeout until midnight, also follows a change of clock or time zone.
const POLL_INTERVAL_MS = 30_000;

/** Returns the start of the local day in milliseconds, kept current while the screen is visible. */
export function useTodayMs(): number {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useStore(
    useAppCore().deviceStatus,
    (status) => status.isForeground,
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isFocused || !isForeground) return () => {};
      const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [isFocused, isForeground],
  );

  return useSyncExternalStore(subscribe, () =>
    startOfDay(clock.getTimeMs()).getTime(),
  );
}
