import "@expo/metro-runtime";

import { registerApp } from "@/components/shell/register-app";
import { version } from "@/package.json";

import { FakeBooleanSource } from "./fakes/fake-boolean-source";
import { FakeHaptics } from "./fakes/fake-haptics";
import { browserFileStore } from "./preview/browser-file-store";
import { BrowserKeyValueStore } from "./preview/browser-key-value-store";
import { PreviewMapView } from "./preview/map/preview-map-view";
import { mountPreviewControls } from "./preview/preview-controls";
import {
  API_URL,
  previewConnectivity,
  sendPreviewRequest,
} from "./preview/preview-network";
import { PreviewWindowFrame } from "./preview/preview-window-frame";

registerApp({
  appVersion: version,
  clock: { getTimeMs: Date.now },
  connectivity: previewConnectivity,
  createUuid: () => crypto.randomUUID(),
  fileStore: browserFileStore,
  haptics: new FakeHaptics(),
  http: { baseURL: API_URL, adapter: sendPreviewRequest },
  keyValueStore: new BrowserKeyValueStore("storage/"),
  lifecycle: new FakeBooleanSource(),
  secureStore: new BrowserKeyValueStore("keychain/"),
  MapView: PreviewMapView,
  WindowFrame: PreviewWindowFrame,
});

mountPreviewControls();
