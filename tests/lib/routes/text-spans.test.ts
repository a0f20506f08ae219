import { assert, fullUnicodeString, oneof, property, string } from "fast-check";
import { expect, test } from "vitest";

import { markPhrase, markQueryMatches } from "@/lib/routes/text-spans";

function formatSpans(spans) {
  return spans
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");
}

test.each([
  ["Redfern Station", "red", "[Red]fern Station"],
  ["King Street", "12 king st newtown", "[King] [St]reet"],
  ["St Mary’s Cathedral", "marys", "St [Mary’s] Cathedral"],
  ["Brighton-Le-Sands", "le sands", "Brighton-[Le]-[Sands]"],
  ["Stanmore Station", "st stanmore", "[Stanmore] [St]ation"],
  ["Alfred Street", "red", "Alfred Street"],
  ["Manly", "(.*[\\", "Manly"],
])("marks %j for the query %j", (name, query, expected) => {
  expect(formatSpans(markQueryMatches(name, query))).toBe(expected);
});

test("marks a street name and not the same word before it", () => {
  expect(formatSpans(markPhrase("Bear left onto Bear", "Bear"))).toBe(
    "Bear left onto [Bear]",
  );
});

test.each([markQueryMatches, markPhrase])(
  "$name preserves any text",
  (markText) => {
    const anyText = oneof(string(), fullUnicodeString());
    assert(
      property(anyText, anyText, (text, query) => {
        const spans = markText(`${text} ${query}`, query);
        expect(spans.map((span) => span.text).join("")).toBe(
          `${text} ${query}`,
        );
      }),
      { seed: 1 },
    );
  },
);
