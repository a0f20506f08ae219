import { Mutex } from "async-mutex";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Linking, PermissionsAndroid, Platform } from "react-native";

import { THEMES } from "@/constants/theme";
import { i18n } from "@/lib/i18n";
import type { LocationFix } from "@/lib/location/location-fix";
import type {
  LocationPermission,
  LocationService,
  TrackingHandler,
} from "@/lib/location/location-service";
import type { Unsubscribe } from "@/lib/services";

// The system stores this name with a running task, so it must not change between releases.
const TASK_NAME = "ride-location";
const START_RETRY_DELAYS_MS = [400, 1200, 3000];

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog changes the app state, which would restart the watch and show it again.
  mayShowUserSettingsDialog: false,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...POSITION_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The documented default is false, but the iOS default is true.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: i18n.t("recording.notification.title"),
    notificationBody: i18n.t("recording.notification.body"),
    notificationColor: THEMES.light.colors.accent,
    killServiceOnDestroy: false,
  },
};

function toLocationFix({
  coords,
  timestamp,
}: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    accuracyMeters: coords.accuracy ?? 0,
    speedMetersPerSecond: coords.speed,
  };
}

async function getPermission(
  hasRequested: boolean,
): Promise<LocationPermission> {
  // iOS reports `denied` while location is switched off, so this check comes first.
  if (!(await Location.hasServicesEnabledAsync())) return "switched-off";

  const { status, granted, canAskAgain, ios, android } =
    await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return "not-asked";
  // Android also reports `denied` once "Only this time" has expired, which ends the process.
  if (!granted) return canAskAgain && !hasRequested ? "not-asked" : "denied";
  if (ios?.accuracy === "reduced" || android?.accuracy === "coarse")
    return "approximate";

  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? "always" : "while-using";
}

async function requestPermission(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && Platform.OS === "android") {
    // From Android 13, a ride records without this permission, but its notification is hidden.
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    );
  }
}

async function requestBackgroundPermission(): Promise<void> {
  // On iOS, `canAskAgain` is true after every launch, so only the app state shows whether a prompt appeared.
  let hasPrompted = false;
  const subscription = AppState.addEventListener("change", () => {
    hasPrompted = true;
  });
  const { granted } =
    await Location.requestBackgroundPermissionsAsync().finally(() =>
      subscription.remove(),
    );
  if (!granted && !hasPrompted) await Linking.openSettings();
}

function watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
  const subscription = Location.watchPositionAsync(
    POSITION_OPTIONS,
    (position) => listener(toLocationFix(position)),
  ).catch((error: unknown) => console.warn("watchPositionAsync failed", error));
  return () => void subscription.then((watch) => watch?.remove());
}

/** Android refuses to start a foreground service for a moment after a permission dialog closes. */
async function startUpdatesWithRetry(): Promise<void> {
  for (const delayMs of START_RETRY_DELAYS_MS) {
    try {
      return await Location.startLocationUpdatesAsync(
        TASK_NAME,
        TRACKING_OPTIONS,
      );
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Defines the background task and returns the service that controls it. Call it while the entry
 * module loads: the task manager unregisters a task that a restarted process has not defined.
 */
export function defineLocationService(): LocationService {
  const mutex = new Mutex();
  let trackingHandler: TrackingHandler | null = null;
  let hasRequested = false;

  // iOS reports a temporary loss of position as an error with no data, and keeps trying.
  defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      if (data?.locations)
        await trackingHandler?.(data.locations.map(toLocationFix));
    },
  );

  return {
    getPermission: () => getPermission(hasRequested),
    async requestPermission() {
      await requestPermission();
      hasRequested = true;
    },
    requestBackgroundPermission,
    watchPosition,
    setTrackingHandler(handler) {
      trackingHandler = handler;
    },
    // Starting a registered task restarts its updates. Stopping it first would end Android's foreground service.
    startTracking: () => mutex.runExclusive(startUpdatesWithRetry),
    stopTracking: () => mutex.runExclusive(stopUpdates),
  };
}
