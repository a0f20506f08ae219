import { afterEach, beforeEach, vi } from "vitest";

import { createRideFixture } from "./ride-fixtures";

/** Gives each test of the file its own fake timers, and restores its mocks afterwards. */
export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
}

/** Runs all work that waits for no timer or held response. Requires fake timers. */
export async function flushPromises() {
  await vi.advanceTimersByTimeAsync(0);
}

export async function saveRide(phone, overrides = {}) {
  const ride = createRideFixture(overrides);
  await phone.rider.rides.saveRide(ride);
  return ride;
}

/** Saves a ride, and returns it once the phone has uploaded it and pulled past it. */
export async function saveSyncedRide(phone, overrides = {}) {
  const ride = await saveRide(phone, overrides);
  await phone.syncNow();
  await phone.syncNow();
  return ride;
}

export function listTitles(phone) {
  return phone.summaries.map(({ title }) => title);
}

/** Makes the phone's keys and files unwritable, and returns a function that undoes it. */
export function fillStorage(phone) {
  const error = new Error("ENOSPC: no space left on device");
  const spies = [
    vi.spyOn(phone.keyValueStore, "setItem").mockRejectedValue(error),
    vi.spyOn(phone.fileStore, "write").mockRejectedValue(error),
  ];
  return () => spies.forEach((spy) => spy.mockRestore());
}

/** Returns the keys and file paths whose name or content includes `text`. */
export function findStoredText(phone, text) {
  return [
    ...phone.keyValueStore.entries,
    ...phone.secureStore.entries,
    ...phone.fileStore.files,
  ]
    .filter(([name, content]) => `${name} ${content}`.includes(text))
    .map(([name]) => name);
}
