import { describe, expect, test } from "vitest";

import {
  createBadgeCollection,
  findLessonForBadge,
  listLadderSteps,
} from "@/lib/badges/badge-collection";
import {
  BAY_RUN,
  createBadgeFixture,
  createBadgeInputs,
  FIRST_RIDE,
  GEAR_LESSONS,
  GEAR_TOPIC,
  TEN_RIDES,
} from "@/tests/support/badge-fixtures";

const JANUARY = "2026-01-01T00:00:00.000Z";
const FEBRUARY = "2026-02-01T00:00:00.000Z";

function createCollection(options, units = "km") {
  return createBadgeCollection(createBadgeInputs(options), units);
}

function listNames(entries) {
  return entries.map(({ badge }) => badge.name);
}

test("lists earned badges newest first", () => {
  const earnedDates = { [FIRST_RIDE.id]: JANUARY, [BAY_RUN.id]: FEBRUARY };

  const { earned } = createCollection({
    badges: [FIRST_RIDE, BAY_RUN],
    earnedDates,
  });

  expect(listNames(earned)).toEqual(["Bay Run", "First ride"]);
});

test("lists locked badges nearest first", () => {
  const { locked } = createCollection({
    badges: [GEAR_TOPIC, TEN_RIDES, BAY_RUN],
    rideMeters: [5000],
  });

  expect(listNames(locked)).toEqual(["Bay Run", "Ten rides", "Geared up"]);
});

describe.each([
  ["an archived badge", { ...FIRST_RIDE, archived_at: FEBRUARY }],
  [
    "a badge of an unknown criterion type",
    { ...FIRST_RIDE, criterion_type: "night_rides" },
  ],
])("%s", (_, badge) => {
  test("is hidden from a rider who has not earned it", () => {
    expect(createCollection({ badges: [badge] }).entries).toEqual([]);
  });

  test("is shown to a rider who has earned it", () => {
    const { earned } = createCollection({
      badges: [badge],
      earnedDates: { [badge.id]: JANUARY },
    });

    expect(listNames(earned)).toEqual(["First ride"]);
  });
});

describe("progress", () => {
  test.each([
    ["7/10 rides", "3 to go", "ride_count", 10, Array(7).fill(500), "km"],
    ["0/1 ride", "1 to go", "ride_count", 1, [], "km"],
    ["24.9/25 km", "0.1 km to go", "total_km", 25, [24_999], "km"],
    ["0.3/1.1 km", "0.8 km to go", "total_km", 1.1, [300], "km"],
    ["1,000/1,150 km", "150 km to go", "total_km", 1150, [1_000_999], "km"],
    ["15.5/15.6 mi", "0.1 mi to go", "total_km", 25, [24_999], "mi"],
    [
      "12/160.9 km",
      "In one ride",
      "single_ride_km",
      160.9,
      [12_000, 9000],
      "km",
    ],
    ["2/5 kg", "3 kg to go", "total_co2_kg", 5, [12_000], "mi"],
  ])(
    "reads %s, %s",
    (text, hint, criterionType, threshold, rideMeters, units) => {
      const badges = [createBadgeFixture("Badge", criterionType, threshold)];

      const [{ progress }] = createCollection(
        { badges, rideMeters },
        units,
      ).locked;

      expect(progress).toMatchObject({ text, hint });
    },
  );

  test("counts the lessons of a topic", () => {
    const { locked } = createCollection({
      badges: [GEAR_TOPIC],
      completedLessonIds: ["lights"],
    });

    expect(locked[0].progress).toMatchObject({
      text: "1/2 lessons",
      fraction: 0.5,
    });
  });

  test("has no figures for a topic with no lessons", () => {
    const { locked } = createCollection({ badges: [GEAR_TOPIC], lessons: [] });

    expect(locked[0].progress.text).toBe("Lessons to come");
  });

  test("has no figures while a met criterion waits for its award", () => {
    const { locked } = createCollection({
      badges: [FIRST_RIDE],
      rideMeters: [500],
    });

    expect(locked[0].progress.text).toBe("Unlocking soon");
  });
});

describe("the ladder", () => {
  const series = [1, 5, 10, 25, 50, 100].map((count) =>
    createBadgeFixture(`${count}`, "ride_count", count),
  );
  const collection = createCollection({
    badges: [...series, BAY_RUN],
    earnedDates: { 1: JANUARY },
  });

  test.each([
    [0, ["1", "5", "10", "25"]],
    [2, ["5", "10", "25", "50"]],
    [5, ["10", "25", "50", "100"]],
  ])(
    "surrounds the badge at index %d with its own series",
    (index, expectedNames) => {
      expect(listNames(listLadderSteps(collection, series[index]))).toEqual(
        expectedNames,
      );
    },
  );

  test("marks the lowest locked badge as next", () => {
    const statuses = listLadderSteps(collection, series[0]).map(
      ({ status }) => status,
    );

    expect(statuses).toEqual(["earned", "next", "locked", "locked"]);
  });
});

test("suggests the first incomplete lesson of a badge's topic", () => {
  const inputs = createBadgeInputs({
    badges: [GEAR_TOPIC],
    lessons: [{ id: "magpies", topic_id: "hazards" }, ...GEAR_LESSONS],
    completedLessonIds: ["helmets"],
  });

  expect(findLessonForBadge(GEAR_TOPIC, inputs).id).toBe("lights");
});
