import { expect, test } from "vitest";

import {
  createBadgeFixture,
  FIRST_LESSON,
  FIRST_RIDE,
  GEAR_TOPIC,
  TEN_RIDES,
} from "@/tests/support/badge-fixtures";
import { createBadgeApi, listEarnedIds } from "@/tests/support/badge-steps";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import {
  fillStorage,
  flushPromises,
  installFakeTimers,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

const TWO_RIDES = createBadgeFixture("Two rides", "ride_count", 2);

installFakeTimers();

test("awards a badge when a ride is saved", async () => {
  const phone = await createSignedInPhone(
    createBadgeApi([FIRST_RIDE, TEN_RIDES]),
  );

  await saveRide(phone);

  expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("awards from cached definitions after an offline launch", async () => {
  const phone = await createSignedInPhone(createBadgeApi([FIRST_RIDE]));
  phone.setOnline(false);
  await phone.launchApp();

  await saveRide(phone);

  expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("awards a saved ride's badge without waiting for a slow pull", async () => {
  const phone = await createSignedInPhone(createBadgeApi([FIRST_RIDE]));
  phone.api.holdResponses("GET /rides");
  void phone.syncNow();
  await flushPromises();

  await saveRide(phone);

  expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("awards a badge when a lesson is passed", async () => {
  const phone = await createSignedInPhone(
    createBadgeApi([FIRST_LESSON, GEAR_TOPIC]),
  );

  await phone.rider.lessonProgress.recordPass("helmets", 80);

  expect(await listEarnedIds(phone)).toEqual([FIRST_LESSON.id]);
});

test("awards a topic's badge when its last incomplete lesson is archived", async () => {
  const phone = await createSignedInPhone(createBadgeApi([GEAR_TOPIC]));
  await phone.rider.lessonProgress.recordPass("helmets", 100);

  phone.api.lessons = phone.api.lessons.filter(({ id }) => id === "helmets");
  await phone.core.course.refreshContent();

  expect(await listEarnedIds(phone)).toEqual([GEAR_TOPIC.id]);
});

test("awards a badge that needs the rides of two phones after a pull", async () => {
  const phone = await createSignedInPhone(createBadgeApi([TWO_RIDES]));
  await saveSyncedRide(phone);

  phone.api.getAccount().upsertRide(createRideFixture());
  await phone.syncNow();

  expect(await listEarnedIds(phone)).toEqual([TWO_RIDES.id]);
});

test("does not count a ride that the same pull deletes", async () => {
  const phone = await createSignedInPhone(createBadgeApi([TWO_RIDES]));
  const ride = await saveSyncedRide(phone);

  phone.api.getAccount().deleteRide(ride.id);
  phone.api.getAccount().upsertRide(createRideFixture());
  await phone.syncNow();

  expect(await listEarnedIds(phone)).toEqual([]);
});

test("awards a newly published badge on the next launch", async () => {
  const phone = await createSignedInPhone();
  await saveSyncedRide(phone);

  phone.api.badges = [FIRST_RIDE];
  await phone.launchApp();

  expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("awards at an offline launch if the process was killed between a save and its award", async () => {
  const phone = await createSignedInPhone(createBadgeApi([FIRST_RIDE]));
  phone.setOnline(false);
  phone.rider.rides.store.subscribe(() => phone.killAfterWrites(0));
  await saveRide(phone);
  expect(await listEarnedIds(phone)).toEqual([]);

  await phone.launchApp();

  expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("awards a badge that full storage refused once a deletion frees space", async () => {
  const phone = await createSignedInPhone();
  await saveSyncedRide(phone);
  const ride = await saveSyncedRide(phone);
  const freeStorage = fillStorage(phone);
  phone.api.badges = [FIRST_RIDE];
  await phone.core.badgeDefinitions.refreshContent();
  expect(await listEarnedIds(phone)).toEqual([]);

  freeStorage();
  await phone.rider.rides.deleteRide(ride.id);

  expect(await listEarnedIds(phone)).toEqual([FIRST_RIDE.id]);
});

test("does not award one rider's badge to the next rider on the phone", async () => {
  const phone = await createSignedInPhone(createBadgeApi([FIRST_RIDE]));
  await saveRide(phone);

  await phone.core.session.signOut();
  await phone.signIn("alex@example.com");

  expect(await listEarnedIds(phone)).toEqual([]);
});

test("counts an award once in the usage statistics", async () => {
  const phone = await createSignedInPhone(createBadgeApi([FIRST_RIDE]));
  await saveSyncedRide(phone);
  await saveSyncedRide(phone);

  await phone.launchApp();
  await flushPromises();

  const counts = phone.api
    .listRequests("POST /stats")
    .flatMap(({ body }) => body.counts.badge_earned ?? []);
  expect(counts).toEqual([1]);
});
