import { expect, test } from "vitest";

import { formatDuration, formatTimer } from "@/lib/format/durations";

test.each([
  [0, "0:00"],
  [59.9, "0:59"],
  [2400, "40:00"],
  [3909, "1:05:09"],
])("formats a timer at %d s as %s", (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  [10, "1 min"],
  [2640, "44 min"],
  [3590, "1 h"],
  [3900, "1 h 5 min"],
])("formats a duration of %d s as %s", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
