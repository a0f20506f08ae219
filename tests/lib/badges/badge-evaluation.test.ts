import { describe, expect, test } from "vitest";

import {
  evaluateBadges,
  previewRideBadges,
} from "@/lib/badges/badge-evaluation";
import {
  BAY_RUN,
  createBadgeFixture,
  createBadgeInputs,
  FIRST_LESSON,
  FIRST_RIDE,
  GEAR_TOPIC,
  TEN_RIDES,
} from "@/tests/support/badge-fixtures";
import { createRideFixture } from "@/tests/support/ride-fixtures";

function isAwarded(badge, activity) {
  return (
    evaluateBadges(createBadgeInputs({ badges: [badge], ...activity }))
      .length === 1
  );
}

describe.each([
  ["ride_count", 2, [500, 500], [500]],
  ["total_km", 0.9, [300, 600], [300, 599]],
  ["single_ride_km", 16.1, [16_100], [16_099, 16_099]],
  ["total_co2_kg", 1.7, [4000, 6000], [4000, 5990]],
])("%s of %d", (criterionType, threshold, exactMeters, shortMeters) => {
  const badge = createBadgeFixture("Badge", criterionType, threshold);

  test("is met at exactly the threshold", () => {
    expect(isAwarded(badge, { rideMeters: exactMeters })).toBe(true);
  });

  test("is not met just below the threshold", () => {
    expect(isAwarded(badge, { rideMeters: shortMeters })).toBe(false);
  });
});

test("lesson_count includes a lesson that has since been archived", () => {
  expect(isAwarded(FIRST_LESSON, { completedLessonIds: ["archived"] })).toBe(
    true,
  );
});

describe("topic_complete", () => {
  test("is met when every lesson of the topic is complete", () => {
    expect(
      isAwarded(GEAR_TOPIC, { completedLessonIds: ["helmets", "lights"] }),
    ).toBe(true);
  });

  test("ignores the lessons of other topics", () => {
    expect(
      isAwarded(GEAR_TOPIC, { completedLessonIds: ["helmets", "magpies"] }),
    ).toBe(false);
  });

  test("is not met by a topic with no lessons", () => {
    expect(isAwarded(GEAR_TOPIC, { lessons: [] })).toBe(false);
  });
});

test.each(["night_rides", "constructor"])(
  "skips the unknown criterion type %s",
  (criterionType) => {
    const badges = [
      createBadgeFixture("Unknown", criterionType, 0),
      FIRST_RIDE,
    ];

    expect(
      evaluateBadges(createBadgeInputs({ badges, rideMeters: [500] })),
    ).toEqual([FIRST_RIDE]);
  },
);

test("does not award an archived badge", () => {
  const badge = { ...FIRST_RIDE, archived_at: "2026-01-01T00:00:00.000Z" };

  expect(isAwarded(badge, { rideMeters: [500] })).toBe(false);
});

test("does not award a badge twice", () => {
  const earnedDates = { [FIRST_RIDE.id]: "2026-01-01T00:00:00.000Z" };

  expect(isAwarded(FIRST_RIDE, { rideMeters: [500], earnedDates })).toBe(false);
});

describe("the preview of a draft", () => {
  test("lists the badges that saving it would award", () => {
    const inputs = createBadgeInputs({
      badges: [FIRST_RIDE, TEN_RIDES, BAY_RUN],
    });

    expect(previewRideBadges(inputs, createRideFixture())).toEqual([
      FIRST_RIDE,
      BAY_RUN,
    ]);
  });

  test("is empty if the draft is too short to save", () => {
    const inputs = createBadgeInputs({ badges: [FIRST_RIDE] });

    expect(
      previewRideBadges(inputs, createRideFixture({ distance_m: 100 })),
    ).toEqual([]);
  });

  test("counts a draft that is already saved once", () => {
    const badges = [createBadgeFixture("Two rides", "ride_count", 2)];
    const inputs = createBadgeInputs({ badges, rideMeters: [5000] });

    expect(previewRideBadges(inputs, inputs.rides[0])).toEqual([]);
  });
});
