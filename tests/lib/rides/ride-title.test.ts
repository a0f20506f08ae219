import { assert, property, string16bits } from "fast-check";
import { expect, test } from "vitest";

import { findTitleError, normalizeTitle } from "@/lib/rides/ride-title";

test.each([
  ["  Bay   Run ", "Bay Run"],
  ["Bay\r\nRun", "Bay Run"],
  ["Bay\u0000Run", "Bay Run"],
  ["Bay Run \ud83d", "Bay Run"],
  ["Tom & Jo <3 🚴‍♀️", "Tom & Jo <3 🚴‍♀️"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeTitle(text)).toBe(expected);
});

test.each([
  ["60 letters", "a".repeat(60), null],
  ["60 emoji", "🚲".repeat(60), null],
  ["60 letters and a space", `${"a".repeat(60)} `, null],
  ["61 emoji", "🚲".repeat(61), "too_long"],
  ["only whitespace", " \n", "empty"],
])("validates a title of %s", (_, text, expected) => {
  expect(findTitleError(text)).toBe(expected);
});

test("a normalized title has no character that the server refuses", () => {
  assert(
    property(string16bits({ size: "medium" }), (text) => {
      const title = normalizeTitle(text);
      return title.isWellFormed() && !title.includes("\0");
    }),
    { seed: 20_270_108 },
  );
});
