import "@expo/metro-runtime";

import { registerApp } from "@/components/shell/register-app";
import { version } from "@/package.json";

import { FakeHaptics } from "./fakes/fake-haptics";
import { FakeKeepAwake } from "./fakes/fake-keep-awake";
import { FakeSystemAppearance } from "./fakes/fake-system-appearance";
import { FakeSystemSettings } from "./fakes/fake-system-settings";
import { browserFileStore } from "./preview/browser-file-store";
import { BrowserKeyValueStore } from "./preview/browser-key-value-store";
import { browserSharing } from "./preview/browser-sharing";
import { previewClock } from "./preview/gps/gps-state";
import { previewLocation } from "./preview/gps/preview-location-service";
import { previewSpeech } from "./preview/gps/preview-speech";
import { PreviewMapView } from "./preview/map/preview-map-view";
import { mountPreviewControls } from "./preview/preview-controls";
import { previewLifecycle } from "./preview/preview-lifecycle";
import {
  API_URL,
  previewConnectivity,
  sendPreviewRequest,
} from "./preview/preview-network";
import { PreviewWindowFrame } from "./preview/preview-window-frame";
import { previewPlatformSignIn } from "./preview/test-login-controls";

const core = registerApp({
  appVersion: version,
  clock: previewClock,
  connectivity: previewConnectivity,
  createUuid: () => crypto.randomUUID(),
  fileStore: browserFileStore,
  haptics: new FakeHaptics(),
  http: { baseURL: API_URL, adapter: sendPreviewRequest },
  keepAwake: new FakeKeepAwake(),
  keyValueStore: new BrowserKeyValueStore("storage/"),
  lifecycle: previewLifecycle,
  location: previewLocation,
  platformSignIn: previewPlatformSignIn,
  secureStore: new BrowserKeyValueStore("keychain/"),
  sharing: browserSharing,
  speech: previewSpeech,
  systemAppearance: new FakeSystemAppearance(),
  systemSettings: new FakeSystemSettings(),
  MapView: PreviewMapView,
  WindowFrame: PreviewWindowFrame,
});

mountPreviewControls(core);
