import fc from "fast-check";
import { SaxesParser } from "saxes";
import { expect, test } from "vitest";

import { createRideGpx, createRouteGpx } from "@/lib/gpx/gpx-file";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const ROUTE_POINTS = [
  { lat: -33.81, lon: 151 },
  { lat: -33.820001, lon: 151.01 },
];

const CODE_UNIT = fc
  .oneof(fc.nat(0x7f), fc.nat(0xffff))
  .map((code) => String.fromCharCode(code));

/** Reads `file` with a strict XML parser, which throws if it is not well-formed. */
function parseGpx(file) {
  const gpx = { segments: [] };
  const parser = new SaxesParser();
  let lastText;
  parser.on("text", (text) => (lastText = text));
  parser.on("opentag", ({ name, attributes }) => {
    if (name === "gpx") gpx.attributes = attributes;
    if (name === "trkseg") gpx.segments.push([]);
    if (name === "trkpt")
      gpx.segments
        .at(-1)
        .push({ lat: Number(attributes.lat), lon: Number(attributes.lon) });
  });
  parser.on("closetag", ({ name }) => {
    if (name === "name") gpx.name = lastText;
    if (name === "time") gpx.segments.at(-1).at(-1).time = lastText;
  });
  parser.write(file.text).close();
  return gpx;
}

test("declares GPX 1.1", () => {
  expect(parseGpx(createRideGpx(createRideFixture())).attributes).toMatchObject(
    {
      version: "1.1",
      xmlns: "http://www.topografix.com/GPX/1/1",
    },
  );
});

test("keeps every coordinate of a ride", () => {
  const ride = createRideFixture();

  const [points] = parseGpx(createRideGpx(ride)).segments;

  expect(points.map(({ lat, lon }) => [lon, lat])).toEqual(
    ride.track.coordinates,
  );
});

test("a pause starts a new segment at the time of resuming", () => {
  const ride = createRideFixture({
    pointCount: 4,
    segment_start_indices: [0, 2],
    time_offsets_s: [0, 1.5, 600, 601],
  });

  const { segments } = parseGpx(createRideGpx(ride));

  expect(segments.map((points) => points.map((point) => point.time))).toEqual([
    ["2027-01-04T21:00:00.000Z", "2027-01-04T21:00:01.500Z"],
    ["2027-01-04T21:10:00.000Z", "2027-01-04T21:10:01.000Z"],
  ]);
});

test("writes no times for a ride with no time offsets", () => {
  const ride = createRideFixture({ pointCount: 2, time_offsets_s: null });

  const [points] = parseGpx(createRideGpx(ride)).segments;

  expect(points.map((point) => point.time)).toEqual([undefined, undefined]);
});

test("a route is one segment with no times", () => {
  expect(parseGpx(createRouteGpx("Parramatta", ROUTE_POINTS)).segments).toEqual(
    [ROUTE_POINTS],
  );
});

test.each(["Fish & <chips>", "</name><trkseg>]]>", `"Sam's" &amp; 🚲`])(
  "keeps the title %j as text",
  (title) => {
    expect(parseGpx(createRideGpx(createRideFixture({ title }))).name).toBe(
      title,
    );
  },
);

test("replaces characters that XML cannot represent", () => {
  const title = "a\u0000b\u001bc\ud800d\uffffe";

  expect(parseGpx(createRouteGpx(title, ROUTE_POINTS)).name).toBe("a b c d e");
});

test("names a ride's file with its local date and title", () => {
  const ride = createRideFixture({ title: "../Café: fish & chips?" });

  expect(createRideGpx(ride).name).toBe("2027-01-05-Café-fish-chips.gpx");
});

function checkTitles(assertFile) {
  fc.assert(
    fc.property(fc.string({ unit: CODE_UNIT, size: "medium" }), (title) =>
      assertFile(createRouteGpx(title, ROUTE_POINTS)),
    ),
    { seed: 6, examples: [[""], [".."], ["𠮷".repeat(200)]] },
  );
}

test("any title gives well-formed XML", () => {
  checkTitles((file) => {
    expect(parseGpx(file).segments).toEqual([ROUTE_POINTS]);
  });
});

test("any title gives a safe file name of at most 255 bytes", () => {
  checkTitles(({ name }) => {
    expect(name).toMatch(/^[^\s./\\:*?"<>|%#\p{Cc}]+\.gpx$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
