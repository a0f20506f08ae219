import fc from "fast-check";
import { expect, test, vi } from "vitest";

import {
  createLeg,
  createRecordingPhone,
  finishRide,
  getRecorderState,
  playLeg,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { findStoredText, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const processLifetime = fc.record({
  writeCount: fc.nat(12),
  batches: fc.array(
    fc.record({
      seconds: fc.integer({ min: 5, max: 150 }),
      hasPause: fc.boolean(),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

/** Repeats `batches` until the kill. Returns the distance of the completed batches and of the one being written. */
async function rideUntilKilled(phone, { writeCount, batches }) {
  const kill = phone.killAfterWrites(writeCount).then(() => true);
  const isKilledDuring = (operation) =>
    Promise.race([operation.then(() => false), kill]);
  const { recorder } = phone.core;
  let deliveredMeters = 0;

  for (let index = 0; ; index += 1) {
    const { seconds, hasPause } = batches[index % batches.length];
    const isKilledAtTap =
      (hasPause && (await isKilledDuring(recorder.pauseRide()))) ||
      (await isKilledDuring(recorder.resumeRide()));
    if (isKilledAtTap) return { deliveredMeters, lastBatchMeters: 0 };

    if (hasPause) skipSeconds(1);
    const fixes = createLeg(seconds, { northMeters: deliveredMeters });
    skipSeconds(seconds);
    if (await isKilledDuring(phone.services.location.deliverFixes(fixes)))
      return { deliveredMeters, lastBatchMeters: seconds * 5 };
    deliveredMeters += seconds * 5;
  }
}

test("kills at random writes of 1,000 rides lose nothing beyond the last batch", async () => {
  const lifetimes = fc.array(processLifetime, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(lifetimes, async (lifetimeList) => {
    const phone = await createRecordingPhone();
    for (const lifetime of lifetimeList) {
      const previousMeters = getRecorderState(phone).distanceMeters;
      const { deliveredMeters, lastBatchMeters } = await rideUntilKilled(
        phone,
        lifetime,
      );

      skipSeconds(10);
      await phone.launchApp();

      const { isRecovered, distanceMeters } = getRecorderState(phone);
      expect(isRecovered).toBe(true);
      expect(distanceMeters - previousMeters).toBeGreaterThanOrEqual(
        deliveredMeters,
      );
      expect(distanceMeters - previousMeters).toBeLessThanOrEqual(
        deliveredMeters + lastBatchMeters,
      );
    }
  });
  await fc.assert(
    property.afterEach(() => void vi.clearAllTimers()),
    { seed: 4, numRuns: 1000 },
  );
}, 180_000);

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  "a kill after %d writes of Save neither loses nor duplicates the ride",
  async (writeCount) => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 200);
    await finishRide(phone);
    await Promise.race([
      phone.killAfterWrites(writeCount),
      phone.core.recorder.saveRide(),
    ]);

    await phone.launchApp();
    const { draft } = getRecorderState(phone);
    expect(phone.summaries.concat(draft ?? [])).toMatchObject([
      { distance_m: 1000 },
    ]);

    await phone.core.recorder.saveRide();
    await phone.syncNow();
    expect(phone.api.getAccount().rides.size).toBe(1);
    expect(findStoredText(phone, "/recording/")).toEqual([]);
  },
);
