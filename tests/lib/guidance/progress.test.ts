import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { offsetByMeters } from "@/lib/geo/coordinates";
import {
  CORNER,
  createFixesAlong,
  createGuidedPhone,
  DESTINATION,
  getProgress,
  ONE_TURN_PATH,
  playPath,
  START,
} from "@/tests/support/guidance-steps";
import {
  createLeg,
  getPointAt,
  playFixes,
  skipSeconds,
} from "@/tests/support/recording-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

const OUT_AND_BACK_PATH = [START, [0, 600], [6, 600], [6, 0]];

describe("on the route", () => {
  test("gives the next turn and what is left, offline and in the background", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    phone.setOnline(false);
    phone.services.lifecycle.setValue(false);

    await playPath(phone, START, [0, 820]);

    expect(getProgress(phone)).toMatchObject({
      status: "on-route",
      nextManeuver: { kind: "right" },
      metersToManeuver: expect.closeTo(180, 0),
      remainingMeters: expect.closeTo(680, 0),
      remainingSeconds: expect.closeTo(170, 0),
    });
  });

  test("continues after a tunnel that passes a turn", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await playPath(phone, START, [0, 700]);
    skipSeconds(120);
    await playPath(phone, [300, 1000], [300, 1000]);
    expect(getProgress(phone)).toMatchObject({
      status: "on-route",
      progressMeters: expect.closeTo(1300, 0),
    });
  });

  test("keeps showing a turn while the position drifts past it at a red light", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await playPath(phone, START, CORNER);
    const driftingFixes = createLeg(60, { speedMetersPerSecond: 0 }).map(
      (fix, second) => ({ ...fix, ...getPointAt(second / 2, 1000) }),
    );

    await playFixes(phone, driftingFixes);

    expect(getProgress(phone)).toMatchObject({
      nextManeuver: { kind: "right" },
      metersToManeuver: 0,
    });
  });

  test("stays arrived after a relaunch", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await playPath(phone, ...ONE_TURN_PATH);
    await phone.launchApp();
    expect(getProgress(phone).status).toBe("arrived");
  });

  test("lets a rider join part of the way along", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await playPath(phone, [100, 1000], [150, 1000]);
    expect(getProgress(phone).progressMeters).toBeCloseTo(1150, 0);
  });

  test("stays arrived when the rider continues past the destination", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await playPath(phone, ...ONE_TURN_PATH, [900, 1000]);
    expect(getProgress(phone)).toMatchObject({
      status: "arrived",
      remainingMeters: 0,
    });
  });

  test.each([
    ["at Finish", (core) => core.recorder.finishRide()],
    ["when the route is removed", (core) => core.routeAttachment.detachRoute()],
  ])("guidance ends %s", async (_, endGuidance) => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await endGuidance(phone.core);
    expect(getProgress(phone)).toBeNull();
  });
});

describe("where the route passes near itself", () => {
  test.each([
    ["an out-and-back", OUT_AND_BACK_PATH],
    [
      "a loop that ends at its start",
      [START, [0, 300], [300, 300], [300, 0], START],
    ],
    [
      "a ramp that crosses over itself",
      [START, [0, 330], [30, 330], [30, 300], [-300, 300]],
    ],
    [
      "switchbacks",
      [
        START,
        [0, 80],
        [15, 80],
        [15, 0],
        [30, 0],
        [30, 80],
        [45, 80],
        [45, -200],
      ],
    ],
  ])("progress follows %s despite 8 m of GPS error", async (_, path) => {
    const error = fc.integer({ min: -8, max: 8 });
    const property = fc.asyncProperty(
      error,
      error,
      async (eastMeters, northMeters) => {
        const phone = await createGuidedPhone(path);
        for (const [second, fix] of createFixesAlong(path).entries()) {
          await phone.services.location.deliverFixes([
            { ...fix, ...offsetByMeters(fix, eastMeters, northMeters) },
          ]);
          expect(
            Math.abs(getProgress(phone).progressMeters - 5 * second),
          ).toBeLessThan(35);
          skipSeconds(1);
        }
        expect(getProgress(phone).status).toBe("arrived");
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 40 });
  });

  test("progress stays on the way back after a relaunch", async () => {
    const phone = await createGuidedPhone(OUT_AND_BACK_PATH);
    await playPath(phone, ...OUT_AND_BACK_PATH.slice(0, 3), [6, 200]);
    skipSeconds(10);
    await phone.launchApp();
    await phone.core.recorder.resumeRide();

    await playPath(phone, [0, 200], [0, 200]);

    expect(getProgress(phone).remainingMeters).toBeCloseTo(200, 0);
  });
});

describe("off the route", () => {
  test.each([
    ["missing a turn", [START, [0, 1080]], "off-route"],
    ["riding back along the route", [START, [0, 500], [0, 400]], "off-route"],
    [
      "crossing a later part of the route",
      [START, [0, 700], [200, 700], [200, 1010]],
      "off-route",
    ],
    [
      "riding away from the start",
      [
        [-200, 0],
        [-350, 0],
      ],
      "off-route",
    ],
    [
      "riding towards the start",
      [
        [-400, 0],
        [-100, 0],
      ],
      "approaching",
    ],
    [
      "riding a parallel path 30 m away",
      [START, [30, 100], [30, 800]],
      "on-route",
    ],
    [
      "rejoining after a short cut",
      [START, [0, 700], [200, 700], [200, 1000], [250, 1000]],
      "on-route",
    ],
    [
      "reaching the destination another way",
      [START, [500, 0], DESTINATION],
      "arrived",
    ],
  ])("after %s", async (_, path, status) => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    await playPath(phone, ...path);
    expect(getProgress(phone).status).toBe(status);
  });

  test("a deviation of a few seconds raises no alert", async () => {
    const phone = await createGuidedPhone(ONE_TURN_PATH);
    const fixes = createFixesAlong([START, CORNER]);
    [20, 35, 50, 50, 50, 35, 20].forEach((eastMeters, index) =>
      Object.assign(
        fixes[50 + index],
        offsetByMeters(fixes[50 + index], eastMeters, 0),
      ),
    );

    await playFixes(phone, fixes);

    expect(phone.services.haptics.playedKinds).toEqual([]);
  });
});
