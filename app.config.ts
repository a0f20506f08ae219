import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "au.wattleway.app";
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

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
    usesAppleSignIn: true,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#006B4F",
    },
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Google sign-in needs no plugin on Android: its plugin only configures Firebase and iOS.
    "expo-apple-authentication",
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
