import { expect, test } from "vitest";

import { BADGE_FRAMES } from "@/constants/badge-frames";
import { createLockedXml, getInscription } from "@/lib/badges/badge-artwork";
import {
  createBadgeFixture,
  FIRST_RIDE,
  GEAR_TOPIC,
} from "@/tests/support/badge-fixtures";

function createIconXml(fill) {
  return `<svg viewBox="0 0 96 96"><circle r="9" fill="${fill}" stroke="none"/></svg>`;
}

test.each(Object.keys(BADGE_FRAMES))(
  "a locked %s frame has only the five greys",
  (criterionType) => {
    const xml = createLockedXml(
      createBadgeFixture("Badge", criterionType, 1),
      null,
      "light",
    );

    expect(new Set(xml.match(/#\w+/g))).toEqual(
      new Set(["#C4D0C8", "#AEBBB3", "#EAF0EC", "#DFE7E2", "#526058"]),
    );
  },
);

test("a locked icon in the frames' colours keeps its shapes", () => {
  expect(createLockedXml(FIRST_RIDE, createIconXml("#ffc629"), "dark")).toBe(
    createIconXml("#4A5A50"),
  );
});

test.each(["red", "#F00", "url(#gradient)"])(
  "a locked icon filled with %s becomes the grey frame",
  (fill) => {
    expect(createLockedXml(FIRST_RIDE, createIconXml(fill), "light")).toBe(
      createLockedXml(FIRST_RIDE, null, "light"),
    );
  },
);

test.each([
  ["ride_count", 100, { value: "100" }],
  ["total_km", 4800, { value: "4,800", unit: "km" }],
  ["single_ride_km", 42.2, { value: "42.2", unit: "km" }],
  ["total_co2_kg", 0.25, { value: "0.25", unit: "kg" }],
])(
  "the inscription of %s shows the threshold %d",
  (criterionType, threshold, expected) => {
    expect(
      getInscription(createBadgeFixture("Badge", criterionType, threshold), []),
    ).toEqual(expected);
  },
);

test("the inscription of a topic badge is the topic's position in the course", () => {
  expect(getInscription(GEAR_TOPIC, [{ id: "roads" }, { id: "gear" }])).toEqual(
    { value: "2" },
  );
});

test("the inscription of an archived topic's badge is empty", () => {
  expect(getInscription(GEAR_TOPIC, [])).toEqual({ value: "" });
});
