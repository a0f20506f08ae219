import { createRequestSender } from "@/lib/api/http-client";
import { createPublicApi, type PublicApi } from "@/lib/api/public-api";
import {
  createDeviceStatusStore,
  type DeviceStatusStore,
} from "@/lib/device/device-status-store";
import type { DeviceServices } from "@/lib/services";
import {
  createSettingsStore,
  type SettingsStore,
} from "@/lib/settings/settings-store";

/** The app's state and logic. It exists outside React, because the location task runs with no component mounted. */
export interface AppCore {
  api: PublicApi;
  deviceStatus: DeviceStatusStore;
  settings: SettingsStore;
  /** Resolves when the local data for the first screen has been read. It never waits for the network. */
  ready: Promise<unknown>;
}

export function createAppCore(services: DeviceServices): AppCore {
  const sendRequest = createRequestSender(services.http);
  const api = createPublicApi(sendRequest);
  const deviceStatus = createDeviceStatusStore(services);
  const settings = createSettingsStore(services.keyValueStore);

  return {
    api,
    deviceStatus,
    settings,
    ready: Promise.all([settings.ready]),
  };
}
