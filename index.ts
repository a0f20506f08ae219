import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Fragment } from "react";

import { registerApp } from "@/components/shell/register-app";
import { connectivity } from "@/lib/native/connectivity";
import { fileStore } from "@/lib/native/file-store";
import { haptics } from "@/lib/native/haptics";
import { lifecycle } from "@/lib/native/lifecycle";
import { secureStore } from "@/lib/native/secure-store";

import { version } from "./package.json";

registerApp({
  appVersion: version,
  clock: { getTimeMs: Date.now },
  connectivity,
  createUuid: randomUUID,
  fileStore,
  haptics,
  http: { baseURL: process.env.EXPO_PUBLIC_API_URL },
  keyValueStore: AsyncStorage,
  lifecycle,
  secureStore,
  MapView: () => null,
  WindowFrame: Fragment,
});
