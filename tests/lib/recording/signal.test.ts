import { describe, expect, test, vi } from "vitest";

import { createSignedInPhone, FakePhone } from "@/tests/support/fake-phone";
import {
  createRecordingPhone,
  getRecorderState,
  playLeg,
  skipSeconds,
} from "@/tests/support/recording-steps";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

installFakeTimers();

describe("Start", () => {
  test("does nothing for a guest", async () => {
    const phone = new FakePhone();
    await phone.launchApp();
    await phone.core.recorder.startRide();
    expect(getRecorderState(phone).status).toBe("idle");
  });

  test("tapped twice starts one ride", async () => {
    const phone = await createSignedInPhone();
    await Promise.all([
      phone.core.recorder.startRide(),
      phone.core.recorder.startRide(),
    ]);
    expect(findStoredText(phone, "/recording/")).toHaveLength(1);
  });

  test("reports a failure and stores no ride", async () => {
    const phone = await createSignedInPhone();
    phone.services.location.startError = new Error(
      "Foreground service cannot be started",
    );

    await phone.core.recorder.startRide();

    expect(getRecorderState(phone)).toMatchObject({
      status: "idle",
      hasStartError: true,
    });
    expect(findStoredText(phone, "/recording/")).toEqual([]);
  });

  test("succeeds after a failure", async () => {
    const phone = await createSignedInPhone();
    vi.spyOn(phone.services.location, "startTracking").mockRejectedValueOnce(
      new Error("Refused"),
    );
    await phone.core.recorder.startRide();

    await phone.core.recorder.startRide();

    expect(getRecorderState(phone)).toMatchObject({
      status: "recording",
      hasStartError: false,
      signal: "searching",
    });
  });
});

describe("the signal", () => {
  test.each([30, 600])(
    "is weak after %d s of fixes with 2,000 m accuracy",
    async (seconds) => {
      const phone = await createRecordingPhone();
      await playLeg(phone, seconds, { accuracyMeters: 2000 });
      expect(getRecorderState(phone).signal).toBe("weak");
    },
  );

  test("stays good through a few inaccurate fixes", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);
    await playLeg(phone, 5, { northMeters: 300, accuracyMeters: 45 });
    expect(getRecorderState(phone).signal).toBe("good");
  });

  test("is lost, with an unknown speed, 30 s after location is switched off", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);

    phone.services.location.setPermission("switched-off");
    await vi.advanceTimersByTimeAsync(30_000);

    expect(getRecorderState(phone)).toMatchObject({
      signal: "lost",
      speedKmh: null,
      elapsedSeconds: 90,
    });
    expect(phone.core.location.store.getState().permission).toBe(
      "switched-off",
    );
  });

  test("stays lost when the rider returns to the app", async () => {
    const phone = await createRecordingPhone();
    phone.services.lifecycle.setValue(false);
    skipSeconds(300);
    phone.services.lifecycle.setValue(true);
    await flushPromises();
    expect(getRecorderState(phone).signal).toBe("lost");
  });

  test("is good again with the next accurate fix", async () => {
    const phone = await createRecordingPhone();
    await vi.advanceTimersByTimeAsync(60_000);
    await playLeg(phone, 0);
    expect(getRecorderState(phone).signal).toBe("good");
  });
});

describe("location updates", () => {
  test("restart when location is switched on again", async () => {
    const { services } = await createRecordingPhone();
    const startTracking = vi.spyOn(services.location, "startTracking");

    services.location.setPermission("switched-off");
    await vi.advanceTimersByTimeAsync(5000);
    services.location.setPermission("always");
    await vi.advanceTimersByTimeAsync(5000);

    expect(startTracking).toHaveBeenCalledOnce();
  });

  test.each([
    { silentSeconds: 5, restartCount: 0 },
    { silentSeconds: 300, restartCount: 1 },
  ])(
    "restart $restartCount times on returning to the app after $silentSeconds s of silence",
    async ({ silentSeconds, restartCount }) => {
      const { services } = await createRecordingPhone();
      const startTracking = vi.spyOn(services.location, "startTracking");

      services.lifecycle.setValue(false);
      skipSeconds(silentSeconds);
      services.lifecycle.setValue(true);
      await flushPromises();

      expect(startTracking).toHaveBeenCalledTimes(restartCount);
    },
  );

  test("that fail to restart on Resume leave the ride intact", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 200);
    await phone.launchApp();
    phone.services.location.setPermission("denied");

    await phone.core.recorder.resumeRide();

    expect(getRecorderState(phone)).toMatchObject({
      hasStartError: true,
      distanceMeters: 1000,
    });
  });

  test("stop at Finish", async () => {
    const { core, services } = await createRecordingPhone();
    await core.recorder.finishRide();
    expect(services.location).toMatchObject({
      isTracking: false,
      watchers: new Set(),
    });
  });
});
