import { vi } from "vitest";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { createAppCore } from "@/lib/app-core";
import { offsetByMeters } from "@/lib/geo/coordinates";

import { createFakeServices } from "./create-fake-services";
import { createSignedInPhone } from "./fake-phone";
import { createRideFixes, RIDE_ORIGIN } from "./fix-fixtures";

/** Returns a signed-in FakePhone on which Start has just been tapped. These steps require fake timers. */
export async function createRecordingPhone() {
  const phone = await createSignedInPhone();
  await phone.core.recorder.startRide();
  return phone;
}

export function getRecorderState({ core }) {
  return core.recorder.store.getState();
}

export function getPointAt(eastMeters, northMeters) {
  return offsetByMeters(RIDE_ORIGIN, eastMeters, northMeters);
}

/** Returns the fixes of a ride that starts now, `northMeters` from the origin. */
export function createLeg(seconds, { northMeters = 0, ...overrides } = {}) {
  return createRideFixes({
    startMs: Date.now(),
    seconds,
    origin: getPointAt(0, northMeters),
    ...overrides,
  });
}

/** Moves the device clock, and runs no timers, as in the background. */
export function skipSeconds(seconds) {
  vi.setSystemTime(Date.now() + seconds * 1000);
}

/** Delivers `fixes` one at a time, a second apart. */
export async function playFixes({ services }, fixes) {
  for (const [index, fix] of fixes.entries()) {
    if (index > 0) skipSeconds(1);
    await services.location.deliverFixes([fix]);
  }
}

export function playLeg(phone, seconds, options = {}) {
  return playFixes(phone, createLeg(seconds, options));
}

export function playStandstill(phone, seconds, northMeters) {
  return playLeg(phone, seconds, {
    ...getPointAt(0, northMeters),
    speedMetersPerSecond: 0,
  });
}

export async function finishRide(phone) {
  await phone.core.recorder.finishRide();
  return getRecorderState(phone).draft;
}

/** Starts a process on the phone's storage as the location task would: in the background, and without waiting for it. */
export function launchHeadless({ keyValueStore, secureStore, fileStore, api }) {
  const lifecycle = new FakeBooleanSource(false);
  const services = createFakeServices({
    keyValueStore,
    secureStore,
    fileStore,
    lifecycle,
    http: api,
  });
  services.location.isTracking = true;
  return { services, core: createAppCore(services) };
}

/** Delivers `fixes` as Android does with no screen: to a new JavaScript runtime every 3 s. Returns the runtimes. */
export async function playFixesHeadless(phone, fixes) {
  const runtimes = [];
  for (const [index, fix] of fixes.entries()) {
    vi.setSystemTime(fix.timestampMs);
    if (index % 3 === 0) runtimes.push(launchHeadless(phone));
    await runtimes.at(-1).services.location.deliverFixes([fix]);
  }
  return runtimes;
}

export async function recordKilometre() {
  const phone = await createRecordingPhone();
  await playLeg(phone, 200);
  return phone;
}
