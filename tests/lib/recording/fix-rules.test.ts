import { describe, expect, test } from "vitest";

import { splitTrackSegments } from "@/lib/rides/track-segments";
import {
  createLeg,
  createRecordingPhone,
  finishRide,
  getPointAt,
  playFixes,
  playLeg,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const TWO_MINUTE_RIDE = { distance_m: 600, moving_seconds: 120 };
const WEEK_MS = 7 * 24 * 3600 * 1000;

function getDurationSeconds({ started_at, ended_at }) {
  return (Date.parse(ended_at) - Date.parse(started_at)) / 1000;
}

describe("accuracy", () => {
  test("accepts fixes with an accuracy of exactly 30 m", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 120, { accuracyMeters: 30 });
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });

  test.each([30.1, 0, -1, NaN])(
    "ignores fixes with an accuracy of %d m",
    async (accuracyMeters) => {
      const phone = await createRecordingPhone();
      await playLeg(phone, 120, { accuracyMeters });
      expect(await finishRide(phone)).toMatchObject({
        distance_m: 0,
        moving_seconds: 0,
      });
    },
  );
});

describe("delivery", () => {
  test("measures one batch of 121 fixes by their own timestamps", async () => {
    const phone = await createRecordingPhone();
    await phone.services.location.deliverFixes(createLeg(120));
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });

  test("sorts a batch by timestamp", async () => {
    const phone = await createRecordingPhone();
    await phone.services.location.deliverFixes(createLeg(120).reverse());
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });

  test.each([61, 121])(
    "counts fixes 31 to 60 once when they are repeated after %d fixes",
    async (count) => {
      const phone = await createRecordingPhone();
      const fixes = createLeg(120);
      await playFixes(phone, fixes.toSpliced(count, 0, ...fixes.slice(31, 61)));
      expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
    },
  );

  test("stores batches that are delivered concurrently", async () => {
    const phone = await createRecordingPhone();
    await Promise.all(
      createLeg(120).map((fix) => phone.services.location.deliverFixes([fix])),
    );
    await phone.launchApp();
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });
});

describe("outliers", () => {
  test.each([60, 500])(
    "leaves out a first fix that is %d m away",
    async (eastMeters) => {
      const phone = await createRecordingPhone();
      await playLeg(phone, 0, getPointAt(eastMeters, 0));
      skipSeconds(1);
      await playLeg(phone, 120);

      const ride = await finishRide(phone);
      expect(ride).toMatchObject(TWO_MINUTE_RIDE);
      expect(ride.track.coordinates).toHaveLength(121);
    },
  );

  test("leaves out a cached fix from 10 minutes before Start", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 0, {
      northMeters: -900,
      timestampMs: Date.now() - 600_000,
    });
    await playLeg(phone, 120);
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });

  test.each([0, 60])(
    "keeps the map on the ride when fix %d is at 0,0",
    async (index) => {
      const phone = await createRecordingPhone();
      const latitudes = [];
      phone.core.recorder.store.subscribe(({ position }) =>
        latitudes.push(position?.lat),
      );
      const fixes = createLeg(120);

      await playFixes(
        phone,
        fixes.toSpliced(index, 0, { ...fixes[index], lat: 0, lon: 0 }),
      );

      expect(latitudes).not.toContain(0);
      expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
    },
  );

  test.each([
    { stepMeters: 22, distance_m: 322 },
    { stepMeters: 23, distance_m: 300 },
  ])(
    "applies the 80 km/h limit to a step of $stepMeters m in 1 s",
    async ({ stepMeters, distance_m }) => {
      const phone = await createRecordingPhone();
      await playLeg(phone, 60);
      skipSeconds(1);
      await playLeg(phone, 0, { northMeters: 300 + stepMeters });
      expect(await finishRide(phone)).toMatchObject({ distance_m });
    },
  );

  test.each([
    ["four that agree", [900, 900, 900, 900]],
    ["six that disagree", [900, -900, 900, -900, 900, -900]],
  ])("keeps one segment through outliers: %s", async (_, eastOffsets) => {
    const phone = await createRecordingPhone();
    const fixes = createLeg(120);
    eastOffsets.forEach((eastMeters, index) =>
      Object.assign(fixes[50 + index], getPointAt(eastMeters, 250)),
    );

    await playFixes(phone, fixes);

    expect(await finishRide(phone)).toMatchObject({
      ...TWO_MINUTE_RIDE,
      segment_start_indices: [0],
    });
  });

  test("does not count repeats of one outlier as five rejections", async () => {
    const phone = await createRecordingPhone();
    const fixes = createLeg(120);
    const outliers = Array(5).fill({ ...fixes[50], ...getPointAt(900, 0) });
    await playFixes(phone, fixes.toSpliced(50, 1, ...outliers));
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });

  test("starts a new segment from five rejected fixes that agree", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);
    skipSeconds(1);
    await playLeg(phone, 60, { northMeters: 5000 });

    const segments = splitTrackSegments(await finishRide(phone));
    expect(segments.map((segment) => segment.length)).toEqual([60, 61]);
  });

  test("removes the distance to an outlier that followed a gap", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);
    skipSeconds(60);
    await playLeg(phone, 0, getPointAt(1000, 300));
    skipSeconds(1);
    await playLeg(phone, 60, { northMeters: 300 });
    expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
  });
});

describe("clock faults", () => {
  test("keeps recording when the clock steps back an hour", async () => {
    const phone = await createRecordingPhone();
    await playLeg(phone, 60);
    skipSeconds(-3600);
    await playLeg(phone, 60, { northMeters: 300 });

    const ride = await finishRide(phone);
    expect(ride).toMatchObject({ ...TWO_MINUTE_RIDE, elapsed_seconds: 120 });
    expect(getDurationSeconds(ride)).toBeCloseTo(120, -1);
  });

  test("gives the ride the phone's date when every fix is dated 1,024 weeks early", async () => {
    const phone = await createRecordingPhone();
    const started_at = new Date().toISOString();
    await playLeg(phone, 120, { startMs: Date.now() - 1024 * WEEK_MS });

    const ride = await finishRide(phone);
    expect(ride).toMatchObject({ ...TWO_MINUTE_RIDE, started_at });
    expect(getDurationSeconds(ride)).toBeCloseTo(120, -1);
  });

  test("keeps a fix that is dated years ahead out of the ride's times", async () => {
    const phone = await createRecordingPhone();
    const fixes = createLeg(120);
    fixes[60].timestampMs += 100 * WEEK_MS;
    await playFixes(phone, fixes);
    expect(getDurationSeconds(await finishRide(phone))).toBeCloseTo(120, -1);
  });

  test.each([-300, 30, 300])(
    "leaves out a pause when fixes are dated %d s from the phone's clock",
    async (skewSeconds) => {
      const phone = await createRecordingPhone();
      const fixes = createLeg(600, {
        startMs: Date.now() + skewSeconds * 1000,
      });
      await playFixes(phone, fixes.slice(0, 61));
      await phone.core.recorder.pauseRide();
      await playFixes(phone, fixes.slice(60, 541));
      await phone.core.recorder.resumeRide();
      await playFixes(phone, fixes.slice(540));

      expect(await finishRide(phone)).toMatchObject(TWO_MINUTE_RIDE);
    },
  );
});
