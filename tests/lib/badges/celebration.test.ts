import { describe, expect, test, vi } from "vitest";

import {
  BAY_RUN,
  FIRST_LESSON,
  FIRST_RIDE,
} from "@/tests/support/badge-fixtures";
import {
  createBadgeApi,
  listEarnedIds,
  listUncelebratedIds,
} from "@/tests/support/badge-steps";
import { createSignedInPhone, FakePhone } from "@/tests/support/fake-phone";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

installFakeTimers();

async function createPhoneAfterRide(badges = [FIRST_RIDE]) {
  const phone = await createSignedInPhone(createBadgeApi(badges));
  await saveSyncedRide(phone);
  return phone;
}

test("holds all the badges of one ride together", async () => {
  const phone = await createPhoneAfterRide([BAY_RUN, FIRST_RIDE]);

  expect(await listUncelebratedIds(phone)).toEqual([FIRST_RIDE.id, BAY_RUN.id]);
});

test("keeps an unseen celebration across a launch", async () => {
  const phone = await createPhoneAfterRide();

  await phone.launchApp();

  expect(await listUncelebratedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("does not repeat a dismissed celebration after a launch", async () => {
  const phone = await createPhoneAfterRide();
  phone.core.celebration.dismissBadges();
  await flushPromises();

  await phone.launchApp();

  expect(await listUncelebratedIds(phone)).toEqual([]);
});

test("does not show one rider's celebration to the next", async () => {
  const phone = await createPhoneAfterRide();

  await phone.core.session.signOut();
  await phone.signIn("alex@example.com");

  expect(await listUncelebratedIds(phone)).toEqual([]);
});

test("is erased with the account", async () => {
  const phone = await createPhoneAfterRide();
  const riderId = phone.rider.id;

  await phone.core.session.deleteAccount();
  await flushPromises();

  expect(findStoredText(phone, riderId)).toEqual([]);
});

describe("a new phone", () => {
  /** Returns a server whose rider meets FIRST_RIDE, which no phone has awarded. */
  async function createApiWithOldRide() {
    const { api } = await createPhoneAfterRide([]);
    api.badges = [FIRST_RIDE, FIRST_LESSON];
    await vi.advanceTimersByTimeAsync(1000);
    return api;
  }

  test("does not celebrate the badges of the old phone", async () => {
    const oldPhone = await createPhoneAfterRide();

    const phone = await createSignedInPhone(oldPhone.api);

    expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
    expect(await listUncelebratedIds(phone)).toEqual([]);
  });

  test("silently awards a badge for old rides", async () => {
    const phone = await createSignedInPhone(await createApiWithOldRide());

    expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
    expect(await listUncelebratedIds(phone)).toEqual([]);
  });

  test("is also silent if the definitions arrive after the rides", async () => {
    const api = await createApiWithOldRide();
    const releaseBadges = api.holdResponses("GET /badges");
    const phone = await createSignedInPhone(api);

    releaseBadges();

    expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
    expect(await listUncelebratedIds(phone)).toEqual([]);
  });

  test("celebrates a lesson that was passed during its first pull", async () => {
    const phone = new FakePhone(await createApiWithOldRide());
    const releaseRides = phone.api.holdResponses("GET /rides");
    await phone.launchApp();
    void phone.signIn();
    await flushPromises();

    await phone.rider.lessonProgress.recordPass("helmets", 100);
    releaseRides();

    expect(await listUncelebratedIds(phone)).toEqual([FIRST_LESSON.id]);
  });
});
