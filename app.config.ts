import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "au.wattleway.app";
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const BACKGROUND_LOCATION_PURPOSE =
  "Wattleway keeps recording your ride and giving directions while your phone is locked. It stops when you tap Finish.";

/** A release refuses plain HTTP, so with any other `apiUrl` it would install but never reach the server. */
function validateReleaseApiUrl(apiUrl = ""): void {
  if (!/^https:\/\/\S+$/i.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL="${apiUrl}" must be an https:// URL in a release build. Set it in .env.production.local.`,
    );
  }
}

// `expo export` writes bundles for inspection, and builds no app.
if (process.env.NODE_ENV === "production" && !process.argv.includes("export"))
  validateReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: "Wattleway",
  slug: "wattleway",
  scheme: "wattleway",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // For spoken directions while the phone is locked. The expo-location plugin adds `location`.
    infoPlist: { UIBackgroundModes: ["audio"] },
    usesAppleSignIn: true,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#006B4F",
    },
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      // expo-task-manager delivers fixes through persisted jobs, and crashes without this.
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Google sign-in needs no plugin on Android: its plugin only configures Firebase and iOS.
    "expo-apple-authentication",
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/images/notification-icon.png",
        locationWhenInUsePermission:
          "Wattleway uses your location to find bike routes from where you are and to record your rides. Rides you save are kept in your account.",
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        // The App Store requires a purpose string for every linked API, including one that is never called.
        motionUsagePermission:
          "Wattleway doesn’t read your motion or fitness activity.",
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: "Wattleway doesn’t use your microphone.",
        recordAudioAndroid: false,
        // This option would add a media playback service on Android, which speech does not need.
        enableBackgroundPlayback: false,
      },
    ],
    ["./plugins/with-async-storage-size", { megabytes: 100 }],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F5F8F6",
        dark: { backgroundColor: "#101512" },
      },
    ],
  ],
};

export default config;
