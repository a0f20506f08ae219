import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

import type { SystemSettingsService } from "@/lib/services";

function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

async function openActivity(action: ActivityAction): Promise<void> {
  // Some manufacturers remove settings activities.
  await startActivityAsync(action).catch(openAppSettings);
}

export const systemSettings: SystemSettingsService =
  Platform.OS === "android"
    ? {
        openAppSettings,
        openLocationSettings: () =>
          openActivity(ActivityAction.LOCATION_SOURCE_SETTINGS),
        openBatterySettings: () =>
          openActivity(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
      }
    : {
        openAppSettings,
        // iOS has no public link to Location Services.
        openLocationSettings: openAppSettings,
        openBatterySettings: null,
      };
