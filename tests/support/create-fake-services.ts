import { randomUUID } from "node:crypto";

import { AxiosError } from "axios";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { FakeFileStore } from "@/dev/fakes/fake-file-store";
import { FakeHaptics } from "@/dev/fakes/fake-haptics";
import { FakeKeyValueStore } from "@/dev/fakes/fake-key-value-store";

/** Returns in-memory DeviceServices. The clock follows the test runner's timers. */
export function createFakeServices(overrides = {}) {
  return {
    appVersion: "1.0.0",
    clock: { getTimeMs: () => Date.now() },
    connectivity: new FakeBooleanSource(),
    createUuid: randomUUID,
    fileStore: new FakeFileStore(),
    haptics: new FakeHaptics(),
    http: {
      adapter: () =>
        Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK)),
    },
    keyValueStore: new FakeKeyValueStore(),
    lifecycle: new FakeBooleanSource(),
    secureStore: new FakeKeyValueStore(),
    ...overrides,
  };
}
