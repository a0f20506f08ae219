import fc from "fast-check";
import { expect, test } from "vitest";

import { parseWeight } from "@/lib/profile/weight";

test.each([
  ["72", 72],
  ["72.5", 72.5],
  ["72,5", 72.5],
  ["72 kg", 72],
  [" 72,5KG ", 72.5],
  ["72 kilos", 72],
  ["72.", 72],
  ["72.46", 72.5],
  ["30", 30],
  ["250", 250],
])("parses %j as %d kg", (text, weightKg) => {
  expect(parseWeight(text)).toEqual({ weightKg });
});

test("parses blank text as no weight", () => {
  expect(parseWeight("  ")).toEqual({ weightKg: null });
});

test.each(["29.9", "250.1", "0", "-70", "7250"])(
  "rejects %j as out of range",
  (text) => {
    expect(parseWeight(text)).toEqual({ error: "outOfRange" });
  },
);

test.each(["160 lb", "160lbs", "160 Pounds", "11 stone", "11st4"])(
  "rejects %j as not in kilograms",
  (text) => {
    expect(parseWeight(text)).toEqual({ error: "notKilograms" });
  },
);

test.each(["heavy", "kg", "7 2", "72..5", "1e2", "0x48", "72 g"])(
  "rejects %j as not a number",
  (text) => {
    expect(parseWeight(text)).toEqual({ error: "notNumber" });
  },
);

test("parses the text of every stored weight back to that weight", () => {
  fc.assert(
    fc.property(fc.integer({ min: 300, max: 2500 }), (tenthsOfKg) => {
      const weightKg = tenthsOfKg / 10;
      expect(parseWeight(String(weightKg))).toEqual({ weightKg });
    }),
    { seed: 1 },
  );
});
