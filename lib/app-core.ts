import { createRequestSender } from "@/lib/api/http-client";
import { createPublicApi, type PublicApi } from "@/lib/api/public-api";
import { SessionManager } from "@/lib/auth/session-manager";
import {
  createDeviceStatusStore,
  type DeviceStatusStore,
} from "@/lib/device/device-status-store";
import { Guidance } from "@/lib/guidance/guidance";
import { RouteAttachment } from "@/lib/guidance/route-attachment";
import { LocationMonitor } from "@/lib/location/location-monitor";
import { Recorder } from "@/lib/recording/recorder";
import { startRideWatchdog } from "@/lib/recording/ride-watchdog";
import type { DeviceServices } from "@/lib/services";
import {
  createSettingsStore,
  type SettingsStore,
} from "@/lib/settings/settings-store";
import { UsageCounter } from "@/lib/usage/usage-counter";

/** The app's state and logic. It exists outside React, because the location task runs with no component mounted. */
export interface AppCore {
  api: PublicApi;
  deviceStatus: DeviceStatusStore;
  guidance: Guidance;
  location: LocationMonitor;
  recorder: Recorder;
  routeAttachment: RouteAttachment;
  session: SessionManager;
  settings: SettingsStore;
  usage: UsageCounter;
  /** Resolves when the local data for the first screen has been read. It never waits for the network. */
  ready: Promise<unknown>;
}

export function createAppCore(services: DeviceServices): AppCore {
  const sendRequest = createRequestSender(services.http);
  const api = createPublicApi(sendRequest);
  const deviceStatus = createDeviceStatusStore(services);
  const settings = createSettingsStore(services.keyValueStore);
  const session = new SessionManager({
    services,
    api,
    sendRequest,
    deviceStatus,
  });
  const usage = new UsageCounter(services, api, deviceStatus);
  const location = new LocationMonitor(services, deviceStatus);
  const routeAttachment = new RouteAttachment(services.fileStore);
  // A route often starts at home, so it must not outlast its rider's sign-out or account deletion.
  session.subscribeToRider((rider) => {
    if (rider) return () => void routeAttachment.detachRoute();
  });
  const recorder = new Recorder({ services, session, routeAttachment, usage });
  startRideWatchdog(recorder, location, deviceStatus);
  const guidance = new Guidance({
    services,
    api,
    deviceStatus,
    recorder,
    routeAttachment,
    session,
    settings,
  });

  return {
    api,
    deviceStatus,
    guidance,
    location,
    recorder,
    routeAttachment,
    session,
    settings,
    usage,
    ready: Promise.all([
      location.ready,
      recorder.ready,
      routeAttachment.ready,
      session.ready,
      settings.ready,
    ]),
  };
}
