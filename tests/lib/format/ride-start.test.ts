import { expect, test } from "vitest";

import { formatRideStart } from "@/lib/format/dates";

const NOW_MS = new Date(2027, 0, 9).getTime();

test("omits the year of a ride in the current year", () => {
  const startedAt = new Date(2027, 0, 8, 9, 1).toISOString();

  expect(formatRideStart(startedAt, NOW_MS)).toBe("Friday 8 January · 9:01 am");
});

test("includes the year of a ride in an earlier year", () => {
  const startedAt = new Date(2026, 11, 31, 23, 30).toISOString();

  expect(formatRideStart(startedAt, NOW_MS)).toBe(
    "Thursday 31 December 2026 · 11:30 pm",
  );
});
