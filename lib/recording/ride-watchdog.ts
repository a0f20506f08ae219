import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { LocationMonitor } from "@/lib/location/location-monitor";
import { canRecord } from "@/lib/location/location-service";
import type { Unsubscribe } from "@/lib/services";

import type { Recorder } from "./recorder";
import { isRideInProgress } from "./recorder-state";

const REFRESH_INTERVAL_MS = 1000;

/**
 * Does what fixes cannot: while a ride is in the foreground, it keeps the elapsed time, signal and
 * permission current, and it restarts location updates that have stopped.
 */
export function startRideWatchdog(
  recorder: Recorder,
  location: LocationMonitor,
  deviceStatus: DeviceStatusStore,
): void {
  let stopRefreshing: Unsubscribe | null = null;

  function startRefreshing(): Unsubscribe {
    const intervalId = setInterval(
      () => recorder.refreshState(),
      REFRESH_INTERVAL_MS,
    );
    const stopWatching = location.watchPosition();
    return () => {
      clearInterval(intervalId);
      stopWatching();
    };
  }

  function updateRefreshing(): void {
    if (
      deviceStatus.getState().isForeground &&
      isRideInProgress(recorder.store.getState().status)
    ) {
      stopRefreshing ??= startRefreshing();
    } else {
      stopRefreshing?.();
      stopRefreshing = null;
    }
  }

  function restartTracking(): void {
    const { status, isRecovered } = recorder.store.getState();
    if (status === "recording" && !isRecovered) void recorder.resumeRide();
  }

  recorder.store.subscribe(updateRefreshing);

  deviceStatus.subscribe(({ isForeground }, previous) => {
    updateRefreshing();
    if (!isForeground || previous.isForeground) return;
    recorder.refreshState();
    const { signal, hasStartError } = recorder.store.getState();
    if (signal === "lost" || hasStartError) restartTracking();
  });

  // Android ignores a request for updates that is made while location is switched off.
  location.store.subscribe(({ permission }, previous) => {
    if (canRecord(permission) && !canRecord(previous.permission))
      restartTracking();
  });
}
