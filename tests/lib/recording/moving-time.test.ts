import { describe, expect, test, vi } from "vitest";

import { splitTrackSegments } from "@/lib/rides/track-segments";
import {
  createLeg,
  createRecordingPhone,
  finishRide,
  getPointAt,
  getRecorderState,
  playFixes,
  playLeg,
  playStandstill,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const TWO_MINUTE_RIDE = { distance_m: 600, moving_seconds: 120 };

/** Rides 60 s, runs `interrupt`, and rides 60 s more from `northMeters`. */
async function recordInterruptedRide(interrupt, northMeters = 300) {
  const phone = await createRecordingPhone();
  await playLeg(phone, 60);
  await interrupt(phone);
  await playLeg(phone, 60, { northMeters });
  return finishRide(phone);
}

describe("gaps", () => {
  test("leaves out 300 s without fixes that end at the same position", async () => {
    const ride = await recordInterruptedRide(() => skipSeconds(300));
    expect(ride).toMatchObject({ ...TWO_MINUTE_RIDE, elapsed_seconds: 420 });
  });

  test("counts 60 s in a tunnel", async () => {
    const ride = await recordInterruptedRide(() => skipSeconds(60), 600);
    expect(ride).toMatchObject({ distance_m: 900, moving_seconds: 180 });
  });

  test("breaks the line where a long stop ends 400 m away", async () => {
    const ride = await recordInterruptedRide(() => skipSeconds(1800), 700);
    expect(ride).toMatchObject({
      ...TWO_MINUTE_RIDE,
      segment_start_indices: [0, 61],
    });
  });
});

describe("auto-pause", () => {
  test.each([
    { stopSeconds: 9, moving_seconds: 129 },
    { stopSeconds: 10, moving_seconds: 120 },
    { stopSeconds: 45, moving_seconds: 120 },
  ])(
    "gives $moving_seconds s of moving time with a stop of $stopSeconds s",
    async ({ stopSeconds, moving_seconds }) => {
      const ride = await recordInterruptedRide((phone) =>
        playStandstill(phone, stopSeconds, 300),
      );
      expect(ride).toMatchObject({
        distance_m: 600,
        moving_seconds,
        elapsed_seconds: 120 + stopSeconds,
      });
    },
  );

  test.each([
    ["near 0", (second) => (second % 3) * 0.15],
    ["near 0 with spikes", (second) => (second % 7 === 3 ? 1.2 : 0.1)],
    ["unknown", () => -1],
  ])(
    "removes a stop of 300 s with 3 m of drift and a speed that is %s",
    async (_, getSpeed) => {
      const createDriftingFix = (fix, second) => ({
        ...fix,
        ...getPointAt(
          2.1 * Math.sin(second ** 2),
          300 + 2.1 * Math.sin(second ** 3),
        ),
        speedMetersPerSecond: getSpeed(second),
      });

      const ride = await recordInterruptedRide((phone) =>
        playFixes(phone, createLeg(300).map(createDriftingFix)),
      );

      expect(Math.abs(ride.distance_m / 600 - 1)).toBeLessThan(0.03);
      expect(Math.abs(ride.moving_seconds / 120 - 1)).toBeLessThan(0.03);
    },
  );

  test("shows after 10 s at rest", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);
    await playStandstill(phone, 10, 300);
    expect(getRecorderState(phone)).toMatchObject({
      status: "recording",
      isAutoPaused: true,
      speedKmh: 0,
    });
  });

  test("ends when the rider moves off", async () => {
    const phone = await createRecordingPhone();
    await playStandstill(phone, 30, 0);
    await playLeg(phone, 3);
    expect(getRecorderState(phone)).toMatchObject({
      isAutoPaused: false,
      speedKmh: 18,
    });
  });

  test.each([
    ["a U-turn", (second) => 300 - 5 * Math.abs(60 - second), 600],
    ["walking at 3.6 km/h", (second) => second, 120],
  ])("does not take %s for a stop", async (_, getNorthMeters, distance_m) => {
    const phone = await createRecordingPhone();
    const fixes = createLeg(120, { speedMetersPerSecond: null });
    await playFixes(
      phone,
      fixes.map((fix, second) => ({
        ...fix,
        ...getPointAt(0, getNorthMeters(second)),
      })),
    );
    expect(await finishRide(phone)).toMatchObject({
      distance_m,
      moving_seconds: 120,
    });
  });

  test.each([0, -1, null])(
    "uses displacement when the reported speed is always %s",
    async (speedMetersPerSecond) => {
      const phone = await createRecordingPhone();
      await playLeg(phone, 120, { speedMetersPerSecond });

      expect(getRecorderState(phone).speedKmh).toBeCloseTo(18, 1);
      expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
    },
  );
});

describe("manual pause", () => {
  test("counts nothing of 5 km travelled while paused, and draws two lines", async () => {
    const ride = await recordInterruptedRide(async (phone) => {
      await phone.core.recorder.pauseRide();
      await playLeg(phone, 1000, { northMeters: 300 });
      await phone.core.recorder.resumeRide();
    }, 5300);

    expect(ride).toMatchObject({ ...TWO_MINUTE_RIDE, elapsed_seconds: 120 });
    expect(splitTrackSegments(ride)).toHaveLength(2);
  });

  test("stores no position while paused", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);
    await phone.core.recorder.pauseRide();
    const setItem = vi.spyOn(phone.keyValueStore, "setItem");

    await playLeg(phone, 60, { northMeters: 300 });

    expect(setItem).not.toHaveBeenCalled();
  });

  test("counts fixes from before Pause that are delivered after it", async () => {
    const phone = await createRecordingPhone();
    const fixes = createLeg(150);
    skipSeconds(120);
    await phone.core.recorder.pauseRide();
    skipSeconds(30);

    await phone.services.location.deliverFixes(fixes);

    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });

  test("ignores fixes from the pause that are delivered after Resume", async () => {
    const ride = await recordInterruptedRide(async (phone) => {
      await phone.core.recorder.pauseRide();
      const pausedFixes = createLeg(300, { northMeters: 300 });
      skipSeconds(300);
      await phone.core.recorder.resumeRide();
      await phone.services.location.deliverFixes(pausedFixes);
    }, 1800);

    expect(ride).toMatchObject(TWO_MINUTE_RIDE);
  });

  test("ends a ride that is finished while paused at the time of Pause", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 120);
    await phone.core.recorder.pauseRide();
    const ended_at = new Date().toISOString();
    skipSeconds(7200);
    expect(await finishRide(phone)).toMatchObject({ ended_at });
  });

  test.each([
    { pausedSeconds: 3600, isTracking: true },
    { pausedSeconds: 3601, isTracking: false },
  ])(
    "has isTracking=$isTracking after a pause of $pausedSeconds s",
    async ({ pausedSeconds, isTracking }) => {
      const phone = await createRecordingPhone();
      await phone.core.recorder.pauseRide();
      skipSeconds(pausedSeconds);
      await playLeg(phone, 0);
      expect(phone.services.location.isTracking).toBe(isTracking);
    },
  );
});
