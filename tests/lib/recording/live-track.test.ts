import { expect, test, vi } from "vitest";

import { calculateDistanceMeters } from "@/lib/geo/coordinates";
import { getLengthMeters, measureLine } from "@/lib/geo/measured-line";
import {
  createLeg,
  createRecordingPhone,
  getPointAt,
  getRecorderState,
  playLeg,
  playStandstill,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

test("the track keeps its identity while the rider is stopped", async () => {
  const phone = await createRecordingPhone();
  await playLeg(phone, 60);
  await playStandstill(phone, 10, 300);
  const { track } = getRecorderState(phone);

  await playStandstill(phone, 10, 300);
  await vi.advanceTimersByTimeAsync(5000);

  expect(getRecorderState(phone).track).toBe(track);
});

test("a new fix changes only the last line", async () => {
  const phone = await createRecordingPhone();
  await playLeg(phone, 450);
  const [olderLine, tail] = getRecorderState(phone).track;

  await playLeg(phone, 1, { northMeters: 2250 });

  expect(getRecorderState(phone).track[0]).toBe(olderLine);
  expect(getRecorderState(phone).track[1]).toHaveLength(tail.length + 1);
});

test.each([98, 99, 100, 350])(
  "the lines cover the ride and skip a pause after %d s",
  async (seconds) => {
    const phone = await createRecordingPhone();
    await playLeg(phone, seconds);
    await phone.core.recorder.pauseRide();
    skipSeconds(600);
    await phone.core.recorder.resumeRide();
    await playLeg(phone, 500 - seconds, { northMeters: 5000 });

    const lengths = getRecorderState(phone).track.map((line) =>
      getLengthMeters(measureLine(line)),
    );
    expect(lengths.reduce((sum, length) => sum + length)).toBeCloseTo(2500, 0);
  },
);

test("a winding 8-hour ride is drawn from end to end with at most 1,700 vertices", async () => {
  const phone = await createRecordingPhone();
  const fixes = createLeg(8 * 3600).map((fix, second) => ({
    ...fix,
    ...getPointAt(40 * Math.sin(second / 10), 4 * second),
  }));

  await phone.services.location.deliverFixes(fixes);

  const vertices = getRecorderState(phone).track.flat();
  expect(vertices.length).toBeLessThanOrEqual(1700);
  expect(calculateDistanceMeters(vertices[0], fixes[0])).toBeLessThan(1);
  expect(calculateDistanceMeters(vertices.at(-1), fixes.at(-1))).toBeLessThan(
    1,
  );
});
