// With no screen, Android destroys the JavaScript runtime 2 s after a task, and creates another for the next fix.
import { expect, test } from "vitest";

import {
  createLeg,
  createRecordingPhone,
  finishRide,
  getRecorderState,
  launchHeadless,
  playFixesHeadless,
  playLeg,
  skipSeconds,
} from "@/tests/support/recording-steps";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

installFakeTimers();

/** Rides 60 s in the foreground, then 120 s through 41 runtimes. */
async function recordThroughRestarts() {
  const phone = await createRecordingPhone();
  await playLeg(phone, 60);
  await playFixesHeadless(phone, createLeg(120, { northMeters: 300 }));
  return phone;
}

test("records one unbroken segment", async () => {
  const phone = await recordThroughRestarts();
  await phone.launchApp();
  expect(await finishRide(phone)).toMatchObject({
    distance_m: 900,
    moving_seconds: 180,
    elapsed_seconds: 180,
    segment_start_indices: [0],
  });
});

test("fills each chunk of the log before it starts another", async () => {
  const phone = await recordThroughRestarts();
  expect(findStoredText(phone, "/recording/")).toHaveLength(4);
});

test("does not pull from the server in a runtime with no screen", async () => {
  const phone = await createRecordingPhone();
  const pullCount = phone.api.listRequests("GET /rides").length;

  await playFixesHeadless(phone, createLeg(10));
  await flushPromises();

  expect(phone.api.listRequests("GET /rides")).toHaveLength(pullCount);
});

test("counts the four-hour timeout from the last fix, not from the last restart", async () => {
  const phone = await createRecordingPhone();
  await playLeg(phone, 60);
  skipSeconds(3 * 3600);
  await playLeg(launchHeadless(phone), 0, { accuracyMeters: 100 });
  skipSeconds(3 * 3600);
  const process = launchHeadless(phone);

  await playLeg(process, 100, { northMeters: 20_000 });

  expect(getRecorderState(process)).toMatchObject({
    status: "paused",
    distanceMeters: 300,
  });
});
