import { randomUUID } from "node:crypto";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { FakeFileStore } from "@/dev/fakes/fake-file-store";
import { FakeHaptics } from "@/dev/fakes/fake-haptics";
import { FakeKeepAwake } from "@/dev/fakes/fake-keep-awake";
import { FakeKeyValueStore } from "@/dev/fakes/fake-key-value-store";
import { FakeLocationService } from "@/dev/fakes/fake-location-service";
import { FakeSharing } from "@/dev/fakes/fake-sharing";
import { FakeSpeech } from "@/dev/fakes/fake-speech";
import { FakeSystemAppearance } from "@/dev/fakes/fake-system-appearance";
import { FakeSystemSettings } from "@/dev/fakes/fake-system-settings";

import { FakeApi } from "./fake-api";

/** Returns in-memory DeviceServices. The clock follows the test runner's timers. */
export function createFakeServices(overrides = {}) {
  const { connectivity = new FakeBooleanSource() } = overrides;
  return {
    appVersion: "1.0.0",
    clock: { getTimeMs: () => Date.now() },
    connectivity,
    createUuid: randomUUID,
    fileStore: new FakeFileStore(),
    haptics: new FakeHaptics(),
    http: new FakeApi(connectivity),
    keepAwake: new FakeKeepAwake(),
    keyValueStore: new FakeKeyValueStore(),
    lifecycle: new FakeBooleanSource(),
    location: new FakeLocationService(),
    platformSignIn: null,
    secureStore: new FakeKeyValueStore(),
    sharing: new FakeSharing(),
    speech: new FakeSpeech(),
    systemAppearance: new FakeSystemAppearance(),
    systemSettings: new FakeSystemSettings(),
    ...overrides,
  };
}
