import { expect, test, vi } from "vitest";

import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "@/tests/support/fake-api";
import { createSignedInPhone, FakePhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import {
  flushPromises,
  installFakeTimers,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

// Three pages of the fake API.
const RIDE_COUNT = 50;

installFakeTimers();

/** Signs in on a new phone, and holds the first page of the rider's rides. */
async function startFirstPull() {
  const phone = new FakePhone();
  for (let index = 0; index < RIDE_COUNT; index += 1) {
    phone.api.getAccount().upsertRide(createRideFixture());
  }
  const releaseResponses = phone.api.holdResponses("GET /rides");
  await phone.launchApp();
  await phone.core.session.signInWithEmailCode(FAKE_EMAIL, FAKE_EMAIL_CODE);
  await flushPromises();
  return { phone, releaseResponses };
}

function getStatus(phone) {
  return phone.rider.sync.store.getState();
}

test("reports a running first pull", async () => {
  const { phone } = await startFirstPull();

  expect(getStatus(phone)).toEqual({
    isPulling: true,
    hasFailed: false,
    hasCompletedFirstPull: false,
  });
});

test("remembers the first pull after a relaunch", async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);

  await phone.launchApp();

  expect(getStatus(phone).hasCompletedFirstPull).toBe(true);
});

test("calls a listener once for each pull, after its last page", async () => {
  const { phone, releaseResponses } = await startFirstPull();
  const events = [];
  phone.rider.sync.subscribeToPulls(({ isFirstPull }) =>
    events.push({ isFirstPull, rideCount: phone.summaries.length }),
  );

  releaseResponses();
  await phone.syncNow();

  expect(events).toEqual([
    { isFirstPull: true, rideCount: RIDE_COUNT },
    { isFirstPull: false, rideCount: RIDE_COUNT },
  ]);
});

test("updates the ride list once for each page that has changes", async () => {
  const { phone, releaseResponses } = await startFirstPull();
  const rideCounts = [];
  phone.rider.rides.store.subscribe(({ summaries }) =>
    rideCounts.push(summaries.length),
  );

  releaseResponses();
  await phone.syncNow();

  expect(rideCounts).toEqual([20, 40, RIDE_COUNT]);
});

test("reports a failed pull until a retry succeeds", async () => {
  const phone = await createSignedInPhone();
  phone.api.failRequests("GET /rides", { status: 503 }, { count: 1 });

  expect(await phone.syncNow()).toBe(false);
  expect(getStatus(phone)).toMatchObject({ isPulling: false, hasFailed: true });
  await vi.advanceTimersByTimeAsync(2000);

  expect(getStatus(phone).hasFailed).toBe(false);
});

test("resumes an interrupted pull from its last complete page", async () => {
  const { phone, releaseResponses } = await startFirstPull();
  phone.api.failRequests("GET /rides", "unreachable", { count: 1 });
  releaseResponses();
  await flushPromises();

  await phone.launchApp();
  await flushPromises();

  const requests = phone.api.listRequests("GET /rides");
  expect(requests.map(({ params }) => params.since)).toEqual([0, 20, 20, 40]);
});

test("uploads a new ride between the pages of a pull", async () => {
  const { phone, releaseResponses } = await startFirstPull();
  const ride = await saveRide(phone);
  phone.api.requests.length = 0;

  releaseResponses();
  await flushPromises();

  expect(phone.api.requests[0].endpoint).toBe(`PUT /rides/${ride.id}`);
});

test("pulls although an upload keeps failing", async () => {
  const phone = await createSignedInPhone();
  phone.api.failRequests("PUT /rides", { status: 500 });
  await saveRide(phone);
  phone.api.getAccount().upsertRide(createRideFixture());

  await phone.syncNow();

  expect(phone.summaries).toHaveLength(2);
});

test("does not restore a ride that is deleted while its page is in transit", async () => {
  const phone = await createSignedInPhone();
  const ride = await saveRide(phone);
  await flushPromises();
  const releaseResponses = phone.api.holdResponses("GET /rides");
  void phone.syncNow();
  await flushPromises();

  await phone.rider.rides.deleteRide(ride.id);
  await flushPromises();
  releaseResponses();
  await flushPromises();

  expect(phone.summaries).toEqual([]);
});

test("writes nothing when nothing has changed", async () => {
  const phone = await createSignedInPhone();
  await phone.rider.earnedBadges.awardBadges(["first-ride"]);
  await saveSyncedRide(phone);
  const setItem = vi.spyOn(phone.keyValueStore, "setItem");

  await phone.syncNow();

  expect(setItem).not.toHaveBeenCalled();
});

test("does not rewrite the track of a ride that this phone renamed", async () => {
  const phone = await createSignedInPhone();
  const { id } = await saveSyncedRide(phone);
  const write = vi.spyOn(phone.fileStore, "write");

  await phone.rider.rides.renameRide(id, "Bay Run");
  await flushPromises();
  await phone.syncNow();

  expect(write).not.toHaveBeenCalled();
});
