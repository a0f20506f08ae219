import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import { groupRidesByMonth } from "@/lib/history/months";
import { summarizeWeek } from "@/lib/history/weeks";

const DAY_MS = 86_400_000;
const FRIDAY_MS = Date.parse("2027-01-08T12:00+11:00");

function createRides(...startTimes) {
  return startTimes
    .map((time) => new Date(time).toISOString())
    .sort()
    .reverse()
    .map((started_at) => ({
      started_at,
      distance_m: 1000,
      kcal: 25,
      co2_saved_g: 170,
    }));
}

function listDayKilometers(week) {
  return week.days.map((day) => day.distanceMeters / 1000);
}

afterEach(() => vi.unstubAllEnvs());

test("a week runs from local Monday to Sunday", () => {
  const rides = createRides(
    "2027-01-03T23:59:59.999+11:00",
    "2027-01-04T00:00+11:00",
    "2027-01-10T23:59:59.999+11:00",
    "2027-01-11T00:00+11:00",
  );

  expect(listDayKilometers(summarizeWeek(rides, FRIDAY_MS))).toEqual([
    1, 0, 0, 0, 0, 0, 1,
  ]);
});

test("the week in which daylight saving ends includes its 169th hour", () => {
  const rides = createRides("2027-03-29T00:10+11:00", "2027-04-04T23:30+10:00");

  const week = summarizeWeek(rides, Date.parse("2027-04-04T23:45+10:00"));

  expect(listDayKilometers(week)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test.each([
  ["is 0 with no rides", [], 0],
  ["counts a week with two rides once", ["2027-01-05", "2027-01-06"], 1],
  [
    "continues over the new year",
    ["2026-12-22", "2026-12-29", "2027-01-05"],
    3,
  ],
  ["survives a current week with no ride yet", ["2026-12-22", "2026-12-29"], 2],
  ["is 0 after a whole week with no ride", ["2026-12-22"], 0],
  ["starts again after a week with no ride", ["2026-12-22", "2027-01-05"], 1],
  ["ignores a ride that is dated in a future week", ["2027-01-12"], 0],
])("the streak %s", (_name, dates, expected) => {
  expect(summarizeWeek(createRides(...dates), FRIDAY_MS).streakWeekCount).toBe(
    expected,
  );
});

// Lord Howe's clocks change by 30 minutes, and Santiago's change at midnight.
describe.each([
  "Australia/Sydney",
  "Australia/Broken_Hill",
  "Australia/Lord_Howe",
  "America/Santiago",
  "Pacific/Kiritimati",
])("in %s", (timeZone) => {
  const dateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });
  // Day 0 is Monday 29 December 1969.
  const getDayNumber = (time) =>
    Date.parse(dateFormat.format(new Date(time))) / DAY_MS + 3;
  const getWeekNumber = (time) => Math.floor(getDayNumber(time) / 7);

  /** Calls `assertHistory` with random times around each change of daylight saving. */
  function checkHistories(assertHistory) {
    vi.stubEnv("TZ", timeZone);
    const offsetMs = fc
      .integer({ min: -800, max: 800 })
      .map((count) => count * 1_800_000);
    const changeMs = fc
      .constantFrom("2027-04-04", "2027-09-05", "2027-10-03")
      .map(Date.parse);
    fc.assert(
      fc.property(
        changeMs,
        offsetMs,
        fc.array(offsetMs),
        (baseMs, nowOffsetMs, offsetsMs) => {
          const rides = createRides(
            ...offsetsMs.map((offset) => baseMs + offset),
          );
          assertHistory(rides, baseMs + nowOffsetMs);
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  }

  test("each ride counts on the local date of its start", () => {
    checkHistories((rides, nowMs) => {
      const dayIndices = rides.map(
        (ride) => getDayNumber(ride.started_at) - 7 * getWeekNumber(nowMs),
      );

      expect(summarizeWeek(rides, nowMs).days).toMatchObject(
        [0, 1, 2, 3, 4, 5, 6].map((dayIndex) => ({
          distanceMeters:
            1000 * dayIndices.filter((index) => index === dayIndex).length,
          isToday: getDayNumber(nowMs) % 7 === dayIndex,
        })),
      );
    });
  });

  test("the streak counts consecutive local weeks", () => {
    checkHistories((rides, nowMs) => {
      const weekNumbers = new Set(
        rides.map((ride) => getWeekNumber(ride.started_at)),
      );
      const currentWeek = getWeekNumber(nowMs);
      let expected = weekNumbers.has(currentWeek) ? 1 : 0;
      for (let week = currentWeek - 1; weekNumbers.has(week); week -= 1)
        expected += 1;

      expect(summarizeWeek(rides, nowMs).streakWeekCount).toBe(expected);
    });
  });

  test("rides are grouped by the local month of their start", () => {
    const getMonth = (time) => dateFormat.format(new Date(time)).slice(0, 7);
    checkHistories((rides) => {
      const months = [
        ...new Set(rides.map((ride) => getMonth(ride.started_at))),
      ];

      expect(
        groupRidesByMonth(rides).map((group) => [
          getMonth(group.startMs),
          group.rides,
        ]),
      ).toEqual(
        months.map((month) => [
          month,
          rides.filter((ride) => getMonth(ride.started_at) === month),
        ]),
      );
    });
  });
});
