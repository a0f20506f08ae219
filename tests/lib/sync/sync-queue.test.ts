import { describe, expect, test, vi } from "vitest";

import { countRefusedChanges, countUnsentRides } from "@/lib/sync/sync-queue";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import {
  flushPromises,
  installFakeTimers,
  listTitles,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

const UNAVAILABLE = { status: 503, code: "service_unavailable" };
const INVALID = { status: 422, code: "invalid_request" };

installFakeTimers();

async function createPhoneWithFailedUpload(failure) {
  const phone = await createSignedInPhone();
  phone.api.failRequests("PUT /rides", failure, { count: 1 });
  const ride = await saveRide(phone);
  await flushPromises();
  return { phone, ride };
}

describe("offline changes", () => {
  test("are sent in order after a relaunch", async () => {
    const phone = await createSignedInPhone();
    const deletedRide = await saveSyncedRide(phone);
    phone.setOnline(false);
    await phone.rider.lessonProgress.recordPass("helmets", 80);
    const newRide = await saveRide(phone);
    await phone.rider.profile.updateProfile({ units: "mi" });
    await phone.rider.rides.deleteRide(deletedRide.id);
    await phone.rider.earnedBadges.awardBadges(["first-ride"]);
    await phone.launchApp();
    phone.api.requests.length = 0;

    phone.setOnline(true);
    await flushPromises();

    const endpoints = phone.api.requests.map(({ endpoint }) => endpoint);
    expect(endpoints.filter((name) => /^(PUT|DELETE)/.test(name))).toEqual([
      "PUT /progress/helmets",
      `PUT /rides/${newRide.id}`,
      "PUT /me",
      `DELETE /rides/${deletedRide.id}`,
      "PUT /user-badges",
    ]);
  });

  test("to one ride share one request", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);
    const ride = await saveRide(phone);
    await phone.rider.rides.renameRide(ride.id, "Renamed");

    phone.setOnline(true);
    await flushPromises();

    expect(phone.api.listRequests("PUT /rides")).toMatchObject([
      { body: { title: "Renamed" } },
    ]);
  });

  test("count as unsent rides only for saves and renames", async () => {
    const phone = await createSignedInPhone();
    const deletedRide = await saveSyncedRide(phone);
    phone.setOnline(false);

    await saveRide(phone);
    await phone.rider.rides.deleteRide(deletedRide.id);
    await phone.rider.profile.updateProfile({ units: "mi" });

    expect(countUnsentRides(phone.rider.sync.queue.store.getState())).toBe(1);
  });
});

describe("retries", () => {
  test.each([UNAVAILABLE, { status: 429 }, "timeout", "unreachable"])(
    "upload a ride after %j, with no further network event",
    async (failure) => {
      const phone = await createSignedInPhone();
      phone.setOnline(false);
      const ride = await saveRide(phone);
      phone.api.failRequests("PUT /rides", failure, { count: 1 });

      phone.setOnline(true);
      await vi.advanceTimersByTimeAsync(20_000);

      expect(phone.api.getAccount().rides.has(ride.id)).toBe(true);
    },
  );

  test("back off exponentially, up to 5 minutes", async () => {
    const phone = await createSignedInPhone();
    vi.spyOn(Math, "random").mockReturnValue(1);
    phone.api.failRequests("PUT /rides", UNAVAILABLE);
    await saveRide(phone);
    await flushPromises();

    const delaysSeconds = [];
    while (delaysSeconds.length < 10) {
      const startTimeMs = Date.now();
      await vi.advanceTimersToNextTimerAsync();
      delaysSeconds.push((Date.now() - startTimeMs) / 1000);
    }

    expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test("wait for Retry-After", async () => {
    const failure = { status: 429, retryAfterSeconds: 60 };
    const { phone, ride } = await createPhoneWithFailedUpload(failure);

    await vi.advanceTimersByTimeAsync(59_999);
    expect(phone.getRideSyncState(ride.id)).toBe("waiting");
    await vi.advanceTimersByTimeAsync(1);

    expect(phone.getRideSyncState(ride.id)).toBe("synced");
  });

  test.each(["lifecycle", "connectivity"])(
    "start at once when %s becomes active",
    async (serviceName) => {
      const { phone, ride } = await createPhoneWithFailedUpload(UNAVAILABLE);

      phone.services[serviceName].setValue(false);
      phone.services[serviceName].setValue(true);
      await flushPromises();

      expect(phone.getRideSyncState(ride.id)).toBe("synced");
    },
  );

  test("start at once at launch", async () => {
    const { phone, ride } = await createPhoneWithFailedUpload(UNAVAILABLE);

    await phone.launchApp();
    await flushPromises();

    expect(phone.api.getAccount().rides.has(ride.id)).toBe(true);
  });

  test("leave one ride when the PUT commits but its response is lost", async () => {
    const { phone } = await createPhoneWithFailedUpload("lost-response");

    await phone.syncNow();

    expect(phone.summaries).toHaveLength(1);
    expect(phone.api.getAccount().rides.size).toBe(1);
  });
});

describe("an edit during an upload", () => {
  test("is sent afterwards if it is a rename", async () => {
    const phone = await createSignedInPhone();
    const releaseResponses = phone.api.holdResponses("PUT /rides");
    const ride = await saveRide(phone);
    await flushPromises();

    await phone.rider.rides.renameRide(ride.id, "Renamed");
    releaseResponses();
    await flushPromises();

    expect(listTitles(phone)).toEqual(["Renamed"]);
    expect(phone.api.getAccount().rides.get(ride.id).title).toBe("Renamed");
  });

  test("is sent afterwards if it is a deletion", async () => {
    const phone = await createSignedInPhone();
    const releaseResponses = phone.api.holdResponses("PUT /rides");
    const ride = await saveRide(phone);
    await flushPromises();

    await phone.rider.rides.deleteRide(ride.id);
    releaseResponses();
    await flushPromises();

    expect(phone.summaries).toEqual([]);
    expect(phone.api.getAccount().rides.size).toBe(0);
  });
});

describe("a refused ride", () => {
  test("does not block later changes", async () => {
    const { phone } = await createPhoneWithFailedUpload(INVALID);

    const laterRide = await saveRide(phone);
    await flushPromises();

    expect([...phone.api.getAccount().rides.keys()]).toEqual([laterRide.id]);
  });

  test("is reported as refused, also after a relaunch", async () => {
    const { phone, ride } = await createPhoneWithFailedUpload(INVALID);

    await phone.launchApp();
    await vi.advanceTimersByTimeAsync(600_000);

    expect(phone.getRideSyncState(ride.id)).toBe("refused");
    expect(countRefusedChanges(phone.rider.sync.queue.store.getState())).toBe(
      1,
    );
  });

  test("stays on the phone", async () => {
    const { phone, ride } = await createPhoneWithFailedUpload(INVALID);

    await phone.syncNow();

    expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject(ride);
  });

  test("uploads when the rider retries", async () => {
    const { phone, ride } = await createPhoneWithFailedUpload(INVALID);

    await phone.rider.sync.retryRefusedChanges();
    await flushPromises();

    expect(phone.api.getAccount().rides.has(ride.id)).toBe(true);
  });

  test("leaves the queue when it is deleted, even if the server answers 404", async () => {
    const { phone, ride } = await createPhoneWithFailedUpload(INVALID);
    phone.api.failRequests("DELETE", { status: 404, code: "not_found" });

    await phone.rider.rides.deleteRide(ride.id);
    await flushPromises();

    expect(phone.queueEntries).toEqual([]);
  });
});
