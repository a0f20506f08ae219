import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  createRecordingPhone,
  finishRide,
  getRecorderState,
  playLeg,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

function getDurationSeconds({ started_at, ended_at }) {
  return (Date.parse(ended_at) - Date.parse(started_at)) / 1000;
}

function sortNumbers(values) {
  return values.toSorted((first, second) => first - second);
}

describe("any sequence of faulty fixes and taps", () => {
  const fixStep = fc.record({
    seconds: fc.constantFrom(0, 1, 1, 1, 1, 1, 1, 3, 15, 400, -5, -4000),
    meters: fc.constantFrom(0, 0.3, 5, 5, 5, 5, -5, 30, 2000),
    count: fc.integer({ min: 1, max: 15 }),
    speedMetersPerSecond: fc.constantFrom(null, -1, 0, 5),
  });
  const steps = fc.array(
    fc.oneof(
      { arbitrary: fixStep, weight: 8 },
      {
        arbitrary: fc.constantFrom("pauseRide", "resumeRide", "resumeRide"),
        weight: 1,
      },
    ),
    { maxLength: 40, size: "max" },
  );

  async function recordSteps(stepList) {
    const phone = await createRecordingPhone();
    let northMeters = 0;
    for (const step of stepList) {
      if (typeof step === "string") await phone.core.recorder[step]();
      for (let index = 0; index < step.count; index += 1) {
        skipSeconds(step.seconds);
        northMeters += step.meters;
        await playLeg(phone, 0, {
          northMeters,
          speedMetersPerSecond: step.speedMetersPerSecond,
        });
      }
    }
    return { phone, ride: await finishRide(phone) };
  }

  test("gives offsets that never decrease and an average speed within the limit", async () => {
    const property = fc.asyncProperty(steps, async (stepList) => {
      const { ride } = await recordSteps(stepList);
      for (const offsets of [
        ride.time_offsets_s,
        ride.distance_offsets_m,
        ride.moving_offsets_s,
      ]) {
        expect([0, ...offsets]).toEqual(sortNumbers([0, ...offsets]));
      }
      expect(ride.distance_m).toBeLessThanOrEqual(
        (ride.moving_seconds * 80) / 3.6 + 1,
      );
      expect(getDurationSeconds(ride)).toBeGreaterThanOrEqual(
        ride.time_offsets_s.at(-1) ?? 0,
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test("gives the same track and totals after a relaunch", async () => {
    const property = fc.asyncProperty(steps, async (stepList) => {
      const { phone, ride } = await recordSteps(stepList);
      await phone.launchApp();
      const { track, segment_start_indices, distance_m, moving_seconds } = ride;
      expect(getRecorderState(phone).draft).toMatchObject({
        track,
        segment_start_indices,
        distance_m,
        moving_seconds,
      });
    });
    await fc.assert(property, { seed: 2, numRuns: 200 });
  });
});
