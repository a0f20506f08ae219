import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceServices } from "@/lib/services";

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore({
  connectivity,
  lifecycle,
}: Pick<DeviceServices, "connectivity" | "lifecycle">): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: true,
  }));
  connectivity.subscribe((isOnline) => store.setState({ isOnline }));
  lifecycle.subscribe((isForeground) => store.setState({ isForeground }));
  return store;
}
