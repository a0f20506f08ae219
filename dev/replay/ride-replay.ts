import { randomUUID } from "node:crypto";

import { createPublicApi, type PublicApi } from "@/lib/api/public-api";
import { SessionManager } from "@/lib/auth/session-manager";
import { createDeviceStatusStore } from "@/lib/device/device-status-store";
import { RouteAttachment } from "@/lib/guidance/route-attachment";
import { Recorder } from "@/lib/recording/recorder";
import type { RideDraft } from "@/lib/recording/ride-draft";
import type { KeyValueStore } from "@/lib/services";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { FakeFileStore } from "@/dev/fakes/fake-file-store";
import { FakeKeyValueStore } from "@/dev/fakes/fake-key-value-store";
import { FakeLocationService } from "@/dev/fakes/fake-location-service";

import type { RideRow } from "./ride-file";

export interface RideReplay {
  recorder: Recorder;
  /** Sets the device clock to the time of `row`, and delivers its fix or tap. */
  playRow(row: RideRow): Promise<void>;
}

function sendRequest(): Promise<never> {
  return Promise.reject(new Error("A replay has no server"));
}

const api: PublicApi = {
  ...createPublicApi(sendRequest),
  verifyEmailCode: async (email) => ({
    user_id: "replay",
    email,
    access_token: "",
    refresh_token: "",
    expires_in: 0,
  }),
};

/** Launches the app's recorder for a signed-in rider, offline and in the background. */
export async function launchReplay(
  launchTimeMs: number,
  keyValueStore: KeyValueStore = new FakeKeyValueStore(),
): Promise<RideReplay> {
  let nowMs = launchTimeMs;
  const services = {
    clock: { getTimeMs: () => nowMs },
    connectivity: new FakeBooleanSource(false),
    createUuid: randomUUID,
    fileStore: new FakeFileStore(),
    keyValueStore,
    lifecycle: new FakeBooleanSource(false),
    location: new FakeLocationService(),
    secureStore: new FakeKeyValueStore(),
  };
  const deviceStatus = createDeviceStatusStore(services);
  const session = new SessionManager({
    services,
    api,
    sendRequest,
    deviceStatus,
  });
  await session.signInWithEmailCode("replay@example.com", "");
  const recorder = new Recorder({
    services,
    deviceStatus,
    session,
    routeAttachment: new RouteAttachment(services.fileStore),
    usage: { countEvent: () => {} },
  });
  await recorder.ready;

  function playRow(row: RideRow): Promise<void> {
    nowMs = row.timestampMs;
    if (row.event === "fix") return services.location.deliverFixes([row]);
    return row.event === "pause" ? recorder.pauseRide() : recorder.resumeRide();
  }

  return { recorder, playRow };
}

/** Starts a ride at the first of `rows`, and finishes it after the last. */
export async function replayRide(rows: readonly RideRow[]): Promise<RideDraft> {
  const { recorder, playRow } = await launchReplay(rows[0]!.timestampMs);
  await recorder.startRide();
  for (const row of rows) await playRow(row);
  await recorder.finishRide();
  return recorder.store.getState().draft!;
}
