import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { DeviceServices, Unsubscribe } from "@/lib/services";

import {
  type GpsSignal,
  hasValidCoordinates,
  isAccurateFix,
  type LocationFix,
  SIGNAL_TIMEOUT_MS,
} from "./location-fix";
import { canLocate, type LocationPermission } from "./location-service";

export interface LocationState {
  permission: LocationPermission;
  /** The last position seen while watching, of any accuracy. It is current only while `signal` is good or weak. */
  position: LocationFix | null;
  signal: GpsSignal;
}

// Android's quick settings switch location on and off with no change of app state.
const POLL_INTERVAL_MS = 5000;

/** The location permission, and the current position while anything watches it. */
export class LocationMonitor {
  readonly store: StoreApi<LocationState> = createStore<LocationState>(() => ({
    permission: "not-asked",
    position: null,
    signal: "searching",
  }));
  readonly ready: Promise<void>;

  private watcherCount = 0;
  private lastFixAtMs = -Infinity;
  private stopWatch: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<
      DeviceServices,
      "clock" | "location" | "systemSettings"
    >,
    private readonly deviceStatus: DeviceStatusStore,
  ) {
    this.ready = this.refreshPermission();
    deviceStatus.subscribe(({ isForeground }, previous) => {
      if (isForeground && !previous.isForeground) void this.refreshPermission();
      if (!isForeground) this.updateWatch();
    });
  }

  /** Shows the system prompt. Call it only from a tap: the prompt itself changes the app state. */
  async requestPermission(): Promise<void> {
    await this.services.location.requestPermission();
    await this.refreshPermission();
  }

  /** Asks to change `while-using` to `always`. Call it only from a tap. */
  async requestBackgroundPermission(): Promise<void> {
    await this.services.location.requestBackgroundPermission();
    await this.refreshPermission();
  }

  /** Opens the settings page on which the rider can fix the current permission state. */
  openSettings(): Promise<void> {
    const { systemSettings } = this.services;
    return this.store.getState().permission === "switched-off"
      ? systemSettings.openLocationSettings()
      : systemSettings.openAppSettings();
  }

  /** Keeps the store current, while the app is in the foreground, until the returned function is called. */
  watchPosition(): Unsubscribe {
    this.watcherCount += 1;
    this.updateWatch();
    return () => {
      this.watcherCount -= 1;
      this.updateWatch();
    };
  }

  private async refreshPermission(): Promise<void> {
    const permission = await this.services.location.getPermission();
    if (permission !== this.store.getState().permission) {
      this.endWatch();
      this.store.setState(({ position }) => ({
        permission,
        position: canLocate(permission) ? position : null,
        signal: "searching",
      }));
    }
    this.updateWatch();
  }

  private updateWatch(): void {
    if (this.watcherCount > 0 && this.deviceStatus.getState().isForeground) {
      this.stopWatch ??= this.startWatch();
    } else {
      this.endWatch();
    }
  }

  private endWatch(): void {
    this.stopWatch?.();
    this.stopWatch = null;
  }

  private startWatch(): Unsubscribe {
    const startedAtMs = this.services.clock.getTimeMs();
    if (this.hasTimedOut(this.lastFixAtMs))
      this.store.setState({ signal: "searching" });

    const unsubscribe = canLocate(this.store.getState().permission)
      ? this.services.location.watchPosition((fix) => this.setPosition(fix))
      : null;
    const intervalId = setInterval(() => {
      if (this.hasTimedOut(Math.max(startedAtMs, this.lastFixAtMs)))
        this.store.setState({ signal: "lost" });
      void this.refreshPermission();
    }, POLL_INTERVAL_MS);

    return () => {
      unsubscribe?.();
      clearInterval(intervalId);
    };
  }

  private hasTimedOut(sinceMs: number): boolean {
    return this.services.clock.getTimeMs() - sinceMs >= SIGNAL_TIMEOUT_MS;
  }

  private setPosition(fix: LocationFix): void {
    if (!hasValidCoordinates(fix)) return;
    this.lastFixAtMs = this.services.clock.getTimeMs();
    this.store.setState({
      position: fix,
      signal: isAccurateFix(fix) ? "good" : "weak",
    });
  }
}
