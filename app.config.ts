import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "au.wattleway.app";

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
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#006B4F",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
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
