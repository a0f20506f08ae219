import type { Units } from "@/lib/format/measurements";
import type { KeyValueStore } from "@/lib/services";
import {
  createPersistedStore,
  type PersistedStore,
} from "@/lib/storage/persisted-store";
import { getDevicePath } from "@/lib/storage/storage-paths";

export type Appearance = "system" | "light" | "dark";

/** Preferences of the device. They apply to guests too and are never synced. */
export interface Settings {
  appearance: Appearance;
  /** A signed-in rider's units are in their profile. */
  guestUnits: Units;
  isVoiceEnabled: boolean;
  /** If false, the map stays north-up during a ride. */
  isHeadingUp: boolean;
  hasSeenMountLaw: boolean;
  /** True once the rider has accepted the statement of how recording uses their location. */
  hasAcceptedDisclosure: boolean;
}

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(
  keyValueStore: KeyValueStore,
): SettingsStore {
  return createPersistedStore<Settings>(
    keyValueStore,
    getDevicePath("settings"),
    {
      appearance: "system",
      guestUnits: "km",
      isVoiceEnabled: true,
      isHeadingUp: false,
      hasSeenMountLaw: false,
      hasAcceptedDisclosure: false,
    },
  );
}
