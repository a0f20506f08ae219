import type { CreateAxiosDefaults } from "axios";

import type { ColorScheme } from "@/constants/theme";
import type { LocationService } from "@/lib/location/location-service";

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain. Every method can reject while the device is locked. */
export type SecureStore = Pick<
  KeyValueStore,
  "getItem" | "setItem" | "removeItem"
>;

/** Private files. Each `path` is relative; writes create parent directories and never leave a partial file. */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Returns a URI that an image view can load, or null if `path` does not exist. */
  getUri(path: string): Promise<string | null>;
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Returns the device time in milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export type HapticKind = "tap" | "success" | "warning";

export interface HapticsService {
  playFeedback(kind: HapticKind): void;
}

export interface SharedFile {
  /** A URI from `FileStore.getUri`. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface SharingService {
  /** Resolves when the share sheet closes, also if it was cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface SpeechService {
  /** Interrupts any text that is being spoken. */
  speakText(text: string): void;
  stopSpeaking(): void;
}

export interface KeepAwakeService {
  setEnabled(isEnabled: boolean): void;
}

export interface SystemAppearanceService {
  /** Sets the scheme of the app's system dialogs and keyboard. Null follows the device. */
  overrideScheme(scheme: ColorScheme | null): void;
}

export interface SystemSettingsService {
  openAppSettings(): Promise<void>;
  /** Opens the page with the device-wide location switch. */
  openLocationSettings(): Promise<void>;
  /** Null on a platform with no battery optimisation settings. */
  openBatterySettings: (() => Promise<void>) | null;
}

/** Everything that the app's logic needs from the device. An entry point passes it in. */
export interface DeviceServices {
  appVersion: string;
  clock: Clock;
  connectivity: ConnectivityService;
  createUuid(): string;
  fileStore: FileStore;
  haptics: HapticsService;
  http: Pick<CreateAxiosDefaults, "baseURL" | "adapter">;
  keepAwake: KeepAwakeService;
  keyValueStore: KeyValueStore;
  lifecycle: LifecycleService;
  location: LocationService;
  secureStore: SecureStore;
  sharing: SharingService;
  speech: SpeechService;
  systemAppearance: SystemAppearanceService;
  systemSettings: SystemSettingsService;
}
