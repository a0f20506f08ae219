import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Fragment } from "react";

import { registerApp } from "@/components/shell/register-app";
import { connectivity } from "@/lib/native/connectivity";
import { fileStore } from "@/lib/native/file-store";
import { haptics } from "@/lib/native/haptics";
import { keepAwake } from "@/lib/native/keep-awake";
import { lifecycle } from "@/lib/native/lifecycle";
import { defineLocationService } from "@/lib/native/location";
import { selectMapView } from "@/lib/native/map/select-map-view";
import { secureStore } from "@/lib/native/secure-store";
import { sharing } from "@/lib/native/sharing";
import { selectPlatformSignIn } from "@/lib/native/sign-in/select-platform-sign-in";
import { speech } from "@/lib/native/speech";
import { systemAppearance } from "@/lib/native/system-appearance";
import { systemSettings } from "@/lib/native/system-settings";

import { version } from "./package.json";

registerApp({
  appVersion: version,
  clock: { getTimeMs: Date.now },
  connectivity,
  createUuid: randomUUID,
  fileStore,
  haptics,
  http: { baseURL: process.env.EXPO_PUBLIC_API_URL },
  keepAwake,
  keyValueStore: AsyncStorage,
  lifecycle,
  // Defines the background task, which also runs in a process that mounts no screen.
  location: defineLocationService(),
  platformSignIn: selectPlatformSignIn(
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  ),
  secureStore,
  sharing,
  speech,
  systemAppearance,
  systemSettings,
  MapView: selectMapView(),
  WindowFrame: Fragment,
});
