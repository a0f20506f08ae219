import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { createBadgeCollection } from "@/lib/badges/badge-collection";
import {
  evaluateBadges,
  previewRideBadges,
} from "@/lib/badges/badge-evaluation";
import { METERS_PER_UNIT } from "@/lib/format/measurements";
import {
  createBadgeFixture,
  createBadgeInputs,
  FIRST_LESSON,
  GEAR_TOPIC,
} from "@/tests/support/badge-fixtures";
import { createBadgeApi, listEarnedIds } from "@/tests/support/badge-steps";
import { createSignedInPhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import { installFakeTimers, saveRide } from "@/tests/support/sync-steps";

const PHONE_RUNS = { seed: 2027, numRuns: 25 };
const PURE_RUNS = { seed: 2027, numRuns: 1000 };

const BADGES = [1, 2, 4, 8, 16, 32]
  .flatMap((threshold) =>
    ["ride_count", "total_km", "single_ride_km", "total_co2_kg"].map(
      (criterionType) =>
        createBadgeFixture(
          `${criterionType} ${threshold}`,
          criterionType,
          threshold,
        ),
    ),
  )
  .concat(FIRST_LESSON, GEAR_TOPIC);

const rideMeters = fc.integer({ min: 200, max: 35_000 });
const addition = fc.oneof(
  fc.record({ distance_m: rideMeters }),
  fc.record({ lessonId: fc.constantFrom("helmets", "lights") }),
);
const removal = fc.constantFrom("delete-ride", "archive-badges", "relaunch");
const units = fc.constantFrom("km", "mi");
const thresholdMeters = fc.oneof(
  fc.integer({ min: 1, max: 5_000_000 }),
  fc.integer({ min: 1, max: 2000 }).map((tenths) => tenths * 100),
);

installFakeTimers();

async function applyStep(phone, step) {
  if (step === "relaunch") await phone.launchApp();
  else if (step === "delete-ride")
    await phone.rider.rides.deleteRide(phone.summaries[0]?.id ?? "absent");
  else if (step === "archive-badges") {
    phone.api.badges = BADGES.map((badge) => ({
      ...badge,
      archived_at: badge.published_at,
    }));
    await phone.core.badgeDefinitions.refreshContent();
  } else if (step.lessonId)
    await phone.rider.lessonProgress.recordPass(step.lessonId, 100);
  else await saveRide(phone, step);
  await vi.advanceTimersByTimeAsync(1);
}

async function createPhoneAfter(steps) {
  const phone = await createSignedInPhone(createBadgeApi(BADGES));
  phone.setOnline(false);
  for (const step of steps) await applyStep(phone, step);
  return phone;
}

function getEarnedRecords(phone) {
  return phone.rider.earnedBadges.store.getState().records;
}

/** Returns the progress of a total_km badge, with the two numbers of its text. */
function readProgress(badge, riddenMeters, selectedUnits) {
  const inputs = createBadgeInputs({
    badges: [badge],
    rideMeters: [riddenMeters],
  });
  const [{ progress }] = createBadgeCollection(inputs, selectedUnits).locked;
  const [value, target] = progress.text
    .replaceAll(",", "")
    .split("/")
    .map(parseFloat);
  return { value, target, fraction: progress.fraction };
}

test("no step revokes a badge or changes its date", async () => {
  const property = fc.asyncProperty(
    fc.array(fc.oneof(addition, removal)),
    async (steps) => {
      const phone = await createSignedInPhone(createBadgeApi(BADGES));
      for (const step of steps) {
        const earlierRecords = [...getEarnedRecords(phone).values()];
        await applyStep(phone, step);
        expect([...getEarnedRecords(phone).values()]).toEqual(
          expect.arrayContaining(earlierRecords),
        );
      }
    },
  );
  await fc.assert(property, PHONE_RUNS);
});

test("the order of rides and lessons does not change which badges are earned", async () => {
  const orderings = fc
    .array(addition)
    .chain((steps) =>
      fc.tuple(
        fc.constant(steps),
        fc.shuffledSubarray(steps, { minLength: steps.length }),
      ),
    );
  const property = fc.asyncProperty(
    orderings,
    async ([steps, shuffledSteps]) => {
      const expectedIds = await listEarnedIds(await createPhoneAfter(steps));
      expect(
        await listEarnedIds(await createPhoneAfter(shuffledSteps)),
      ).toEqual(expectedIds);
    },
  );
  await fc.assert(property, PHONE_RUNS);
});

test("saving a draft awards exactly the badges of its preview", async () => {
  const property = fc.asyncProperty(
    fc.array(rideMeters),
    rideMeters,
    async (earlierMeters, distance_m) => {
      const phone = await createPhoneAfter(
        earlierMeters.map((meters) => ({ distance_m: meters })),
      );
      const earlierIds = await listEarnedIds(phone);
      const inputs = createBadgeInputs({
        badges: BADGES,
        rideMeters: earlierMeters,
      });
      const draft = createRideFixture({ distance_m });
      const preview = previewRideBadges(
        { ...inputs, earnedBadges: getEarnedRecords(phone) },
        draft,
      );

      await phone.rider.rides.saveRide(draft);

      expect(await listEarnedIds(phone)).toEqual(
        [...earlierIds, ...preview.map(({ id }) => id)].sort(),
      );
    },
  );
  await fc.assert(property, PHONE_RUNS);
});

test("progress never reads as complete while a badge is locked", () => {
  const shortfallMeters = fc.integer({ min: 1, max: 200 });
  const property = fc.property(
    thresholdMeters,
    shortfallMeters,
    units,
    (meters, shortfall, selectedUnits) => {
      const badge = createBadgeFixture("Badge", "total_km", meters / 1000);

      const { value, target, fraction } = readProgress(
        badge,
        Math.max(0, meters - shortfall),
        selectedUnits,
      );

      expect(value).toBeLessThan(target);
      expect(fraction).toBeLessThan(1);
    },
  );
  fc.assert(property, PURE_RUNS);
});

test("riding the displayed target always earns the badge", () => {
  const property = fc.property(
    thresholdMeters,
    units,
    (meters, selectedUnits) => {
      const badges = [createBadgeFixture("Badge", "total_km", meters / 1000)];
      const { target } = readProgress(badges[0], 0, selectedUnits);

      const riddenMeters = Math.round(target * METERS_PER_UNIT[selectedUnits]);

      expect(
        evaluateBadges(
          createBadgeInputs({ badges, rideMeters: [riddenMeters] }),
        ),
      ).toEqual(badges);
    },
  );
  fc.assert(property, PURE_RUNS);
});
