import { describe, expect, test, vi } from "vitest";

import { splitTrackSegments } from "@/lib/rides/track-segments";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import {
  createLeg,
  finishRide,
  getRecorderState,
  launchHeadless,
  playLeg,
  playStandstill,
  recordKilometre,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { findStoredText, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

describe("a relaunch", () => {
  test("offers an unfinished ride with its distance, time and track", async () => {
    const phone = await recordKilometre();
    const { track } = getRecorderState(phone);
    skipSeconds(600);

    await phone.launchApp();

    expect(getRecorderState(phone)).toMatchObject({
      isRecovered: true,
      distanceMeters: 1000,
      elapsedSeconds: 200,
      track,
    });
  });

  test("counts nothing between the kill and Resume", async () => {
    const phone = await recordKilometre();
    skipSeconds(600);
    await phone.launchApp();
    await phone.core.recorder.resumeRide();
    await playLeg(phone, 200, { northMeters: 4000 });

    const ride = await finishRide(phone);
    expect(ride).toMatchObject({
      distance_m: 2000,
      moving_seconds: 400,
      elapsed_seconds: 400,
    });
    expect(splitTrackSegments(ride)).toHaveLength(2);
  });

  test("ends the ride at its last fix, although fixes arrive during the prompt", async () => {
    const phone = await recordKilometre();
    const ended_at = new Date().toISOString();
    skipSeconds(1800);
    await phone.launchApp();
    phone.services.location.isTracking = true;
    await playStandstill(phone, 5, 9000);

    const ride = await finishRide(phone);
    expect(ride).toMatchObject({
      ended_at,
      distance_m: 1000,
      moving_seconds: 200,
      elapsed_seconds: 200,
    });
  });

  test("keeps a paused ride paused", async () => {
    const phone = await recordKilometre();
    await phone.core.recorder.pauseRide();
    await phone.launchApp();
    expect(getRecorderState(phone)).toMatchObject({
      status: "paused",
      isRecovered: true,
    });
  });

  test("reopens Ride Summary with the edited title", async () => {
    const phone = await recordKilometre();
    const draft = await finishRide(phone);
    await phone.core.recorder.setDraftTitle("To the beach");
    skipSeconds(86_400);

    await phone.launchApp();

    expect(getRecorderState(phone)).toMatchObject({
      status: "finished",
      isRecovered: false,
      draft: { ...draft, title: "To the beach" },
    });
  });

  test("restarts a registered but silent task on Resume, and warns after 30 s with no fix", async () => {
    const phone = await recordKilometre();
    await phone.launchApp();
    phone.services.location.isTracking = true;
    const startTracking = vi.spyOn(phone.services.location, "startTracking");

    await phone.core.recorder.resumeRide();
    await vi.advanceTimersByTimeAsync(30_000);

    expect(startTracking).toHaveBeenCalledOnce();
    expect(getRecorderState(phone)).toMatchObject({
      isRecovered: false,
      signal: "lost",
    });
  });

  test.each([
    { chunkIndex: 0, distanceMeters: 705 },
    { chunkIndex: 1, distanceMeters: 1000 },
  ])(
    "recovers $distanceMeters m when chunk $chunkIndex is corrupt",
    async ({ chunkIndex, distanceMeters }) => {
      const phone = await recordKilometre();
      await phone.keyValueStore.setItem(
        findStoredText(phone, "/recording/")[chunkIndex],
        "[[17",
      );
      await phone.launchApp();
      expect(getRecorderState(phone)).toMatchObject({ distanceMeters });
    },
  );

  test("reads a log in storage format v1", async () => {
    const phone = await createSignedInPhone();
    const chunk = `[{"kind":"start","atMs":1800000000000},[1800000000200,200,-33.87,151.2,5],[1800000100000,0,-33.865,151.2,null],
      {"kind":"finish","title":"Old ride","routeOptionId":"r1","isRecovered":false,"atMs":1800000100000}]`;
    await phone.keyValueStore.setItem(
      `v1/riders/${phone.rider.id}/recording/ride-1/0`,
      chunk,
    );

    await phone.launchApp();

    expect(getRecorderState(phone).draft).toMatchObject({
      id: "ride-1",
      title: "Old ride",
      route_option_id: "r1",
      distance_m: 556,
      moving_seconds: 100,
    });
  });
});

describe("a restart with no screen", () => {
  test("stores fixes that are delivered before the stored ride has been read", async () => {
    const phone = await recordKilometre();
    skipSeconds(20);
    const fixes = createLeg(100, { northMeters: 1100 });
    skipSeconds(100);

    await launchHeadless(phone).services.location.deliverFixes(fixes);

    await phone.launchApp();
    expect(getRecorderState(phone).distanceMeters).toBe(1500);
  });

  test("continues one segment when the rider opens the app and resumes", async () => {
    const phone = await recordKilometre();
    skipSeconds(60);
    const process = launchHeadless(phone);
    await playLeg(process, 100, { northMeters: 1000 });

    process.services.lifecycle.setValue(true);
    expect(getRecorderState(process)).toMatchObject({
      isRecovered: true,
      distanceMeters: 1500,
    });
    await process.core.recorder.resumeRide();
    await playLeg(process, 100, { northMeters: 1500 });

    expect(await finishRide(process)).toMatchObject({
      distance_m: 2000,
      segment_start_indices: [0, 201],
    });
  });

  test("stores fixes and keeps the rider signed in while the keychain is locked", async () => {
    const phone = await recordKilometre();
    const getItem = vi
      .spyOn(phone.secureStore, "getItem")
      .mockRejectedValue(new Error("User interaction is not allowed"));
    skipSeconds(1);

    await playLeg(launchHeadless(phone), 100, { northMeters: 1000 });

    getItem.mockRestore();
    await phone.launchApp();
    expect(getRecorderState(phone).distanceMeters).toBe(1500);
    expect(await phone.syncNow()).toBe(true);
  });

  test("keeps tracking through a failed read, and continues the ride once it can be read", async () => {
    const phone = await recordKilometre();
    const { multiGet } = phone.keyValueStore;
    const read = vi
      .spyOn(phone.keyValueStore, "multiGet")
      .mockImplementation((keys) =>
        keys.some((key) => key.includes("/recording/"))
          ? Promise.reject(new Error("Disk I/O error"))
          : multiGet.call(phone.keyValueStore, keys),
      );
    const process = launchHeadless(phone);
    await playLeg(process, 1, { northMeters: 1000 });

    read.mockRestore();
    await playLeg(process, 100, { northMeters: 1005 });

    expect(getRecorderState(process).distanceMeters).toBe(1505);
  });

  test("keeps tracking when it cannot read who is signed in", async () => {
    const phone = await recordKilometre();
    vi.spyOn(phone.keyValueStore, "getItem").mockRejectedValue(
      new Error("Disk I/O error"),
    );
    const process = launchHeadless(phone);

    await playLeg(process, 1, { northMeters: 1000 });

    expect(process.services.location.isTracking).toBe(true);
  });

  test("adds nothing to a ride that was interrupted over four hours ago", async () => {
    const phone = await recordKilometre();
    skipSeconds(4 * 3600 + 1);
    const process = launchHeadless(phone);

    await playLeg(process, 100, { northMeters: 20_000 });

    expect(getRecorderState(process)).toMatchObject({
      status: "paused",
      isRecovered: true,
      distanceMeters: 1000,
    });
    expect(process.services.location.isTracking).toBe(false);
  });

  test("stops a task that has no ride", async () => {
    const process = launchHeadless(await createSignedInPhone());
    await playLeg(process, 0);
    expect(process.services.location.isTracking).toBe(false);
  });
});
