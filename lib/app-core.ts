import { createRequestSender } from "@/lib/api/http-client";
import { createPublicApi, type PublicApi } from "@/lib/api/public-api";
import type { Badge } from "@/lib/api/types";
import { SessionManager } from "@/lib/auth/session-manager";
import { startAwardingBadges } from "@/lib/badges/badge-awarder";
import { BADGE_SOURCE } from "@/lib/badges/badge-definitions";
import { Celebration } from "@/lib/badges/celebration";
import { ContentStore } from "@/lib/content/content-store";
import {
  createDeviceStatusStore,
  type DeviceStatusStore,
} from "@/lib/device/device-status-store";
import { Guidance } from "@/lib/guidance/guidance";
import { RouteAttachment } from "@/lib/guidance/route-attachment";
import { ImageCache } from "@/lib/images/image-cache";
import { type Course, COURSE_SOURCE } from "@/lib/learning/course";
import { LocationMonitor } from "@/lib/location/location-monitor";
import { Recorder } from "@/lib/recording/recorder";
import { startRideWatchdog } from "@/lib/recording/ride-watchdog";
import { PlannerCamera } from "@/lib/routes/planner-camera";
import { RoutePlanner } from "@/lib/routes/route-planner";
import { SavedPlaces } from "@/lib/routes/saved-places";
import type { DeviceServices } from "@/lib/services";
import {
  createSettingsStore,
  type SettingsStore,
} from "@/lib/settings/settings-store";
import { UsageCounter } from "@/lib/usage/usage-counter";

/** The app's state and logic. It exists outside React, because the location task runs with no component mounted. */
export interface AppCore {
  api: PublicApi;
  badgeDefinitions: ContentStore<Badge[]>;
  celebration: Celebration;
  course: ContentStore<Course>;
  deviceStatus: DeviceStatusStore;
  guidance: Guidance;
  images: ImageCache;
  location: LocationMonitor;
  planner: RoutePlanner;
  plannerCamera: PlannerCamera;
  recorder: Recorder;
  routeAttachment: RouteAttachment;
  savedPlaces: SavedPlaces;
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
  const recorder = new Recorder({
    services,
    deviceStatus,
    session,
    routeAttachment,
    usage,
  });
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
  const { clock, keyValueStore } = services;
  const images = new ImageCache(services, api);
  const contentDependencies = { api, deviceStatus, images, keyValueStore };
  const badgeDefinitions = new ContentStore(BADGE_SOURCE, contentDependencies);
  const course = new ContentStore(COURSE_SOURCE, contentDependencies);
  const celebration = new Celebration(keyValueStore, session);
  void startAwardingBadges({
    badgeDefinitions,
    celebration,
    clock,
    course,
    session,
    usage,
  });
  const savedPlaces = new SavedPlaces(keyValueStore, session);
  const planner = new RoutePlanner({
    api,
    deviceStatus,
    location,
    recorder,
    savedPlaces,
    session,
    usage,
  });

  return {
    api,
    badgeDefinitions,
    celebration,
    course,
    deviceStatus,
    guidance,
    images,
    location,
    planner,
    plannerCamera: new PlannerCamera(planner.store, location),
    recorder,
    routeAttachment,
    savedPlaces,
    session,
    settings,
    usage,
    ready: Promise.all([
      badgeDefinitions.ready,
      course.ready,
      location.ready,
      recorder.ready,
      routeAttachment.ready,
      savedPlaces.ready,
      session.ready,
      settings.ready,
    ]),
  };
}
