import { describe, expect, test, vi } from "vitest";

import { getRiderPath } from "@/lib/storage/storage-paths";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import {
  flushPromises,
  installFakeTimers,
  listTitles,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

installFakeTimers();

function failReads(phone, unreadableKey) {
  const { keyValueStore } = phone;
  return vi.spyOn(keyValueStore, "getItem").mockImplementation(async (key) => {
    if (key === unreadableKey) throw new Error(`Cannot read key=${key}`);
    return keyValueStore.entries.get(key) ?? null;
  });
}

function corruptValue(phone, name) {
  phone.keyValueStore.entries.set(getRiderPath(phone.rider.id, name), '{"id');
}

/** Returns an offline phone that has a synced ride and one unsent change of each kind. */
async function createPhoneWithUnsentChanges() {
  const phone = await createSignedInPhone();
  await saveSyncedRide(phone);
  phone.setOnline(false);
  await saveRide(phone);
  await phone.rider.profile.updateProfile({ units: "mi" });
  await phone.rider.earnedBadges.awardBadges(["first-ride"]);
  await phone.rider.lessonProgress.recordPass("helmets", 80);
  return phone;
}

test.each([
  ["is truncated", (phone, key) => phone.keyValueStore.setItem(key, '{"id')],
  ["is a number", (phone, key) => phone.keyValueStore.setItem(key, "7")],
  ["has no fields", (phone, key) => phone.keyValueStore.setItem(key, "{}")],
  ["cannot be read", failReads],
])("opens and loses no ride when any one value %s", async (_, damageValue) => {
  const { keyValueStore } = await createPhoneWithUnsentChanges();

  for (let index = 0; index < keyValueStore.entries.size; index += 1) {
    const phone = await createPhoneWithUnsentChanges();
    const key = (await phone.keyValueStore.getAllKeys())[index];
    await damageValue(phone, key);

    await phone.launchApp();
    phone.setOnline(true);
    await phone.signIn();

    expect(phone.summaries, key).toHaveLength(2);
    expect(phone.api.getAccount().rides.size, key).toBe(2);
  }
});

describe("the next pull", () => {
  test("restores a ride whose summary and file are both unreadable", async () => {
    const phone = await createSignedInPhone();
    const ride = await saveSyncedRide(phone, { title: "Commute" });
    corruptValue(phone, `rides/${ride.id}`);
    phone.fileStore.files.clear();

    await phone.launchApp();
    await flushPromises();

    expect(listTitles(phone)).toEqual(["Commute"]);
  });

  test("restores a track that failed to load", async () => {
    const phone = await createSignedInPhone();
    const ride = await saveSyncedRide(phone);
    phone.fileStore.files.clear();
    expect(await phone.rider.rides.loadRide(ride.id)).toBeNull();

    await phone.syncNow();

    expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject(ride);
  });

  test("shows a ride again if its unsent deletion is unreadable", async () => {
    const phone = await createSignedInPhone();
    const ride = await saveSyncedRide(phone);
    phone.setOnline(false);
    await phone.rider.rides.deleteRide(ride.id);
    corruptValue(phone, `queue/ride/${ride.id}`);

    await phone.launchApp();
    phone.setOnline(true);
    await flushPromises();

    expect(phone.summaries).toHaveLength(1);
  });
});

test("keeps an unsent ride that is unreadable for one launch", async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);
  const ride = await saveRide(phone);
  failReads(phone, getRiderPath(phone.rider.id, `rides/${ride.id}`));
  vi.spyOn(phone.fileStore, "readText").mockResolvedValue(null);
  await phone.launchApp();
  phone.setOnline(true);
  await flushPromises();
  expect(phone.getRideSyncState(ride.id)).toBe("refused");

  vi.restoreAllMocks();
  await phone.launchApp();
  await phone.rider.sync.retryRefusedChanges();
  await flushPromises();

  expect(phone.api.getAccount().rides.get(ride.id)).toMatchObject(ride);
});
