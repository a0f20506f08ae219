import { expect, test } from "vitest";

import { parseRideCsv } from "@/dev/replay/ride-file";

const HEADER = "event,timestamp_ms,lat,lon,accuracy_m,speed_ms";

test.each([
  ["commas", `${HEADER}\nfix,1000,-33.5,151.2,5,\npause,2000,,,,\n`],
  [
    "semicolons and decimal commas",
    `${HEADER.replaceAll(",", ";")}\r\nfix;1000;-33,5;151,2;5;\r\npause;2000;;;;\r\n`,
  ],
  [
    "a title, capitals and spaces",
    `\ufeffMy ride\n\n${HEADER.toUpperCase()}\n Fix , 1000, -33.5, 151.2, 5,\n\npause,2000\n`,
  ],
])("reads a file with %s", (_, text) => {
  expect(parseRideCsv(text)).toEqual([
    {
      event: "fix",
      timestampMs: 1000,
      lat: -33.5,
      lon: 151.2,
      accuracyMeters: 5,
      speedMetersPerSecond: null,
    },
    { event: "pause", timestampMs: 2000 },
  ]);
});

test.each([
  ["time,lat,lon\n1,2,3", "no UTF-8 header line"],
  [HEADER, "no rows"],
  [`${HEADER}\npause,1600000000\nresume,1600000007`, "must be in milliseconds"],
  [`${HEADER}\nlap,1000,,,,`, 'line 2: event="lap"'],
  [`${HEADER}\nfix,1000,south,151.2,5,`, 'line 2: lat="south" is not a number'],
  [
    `${HEADER}\nfix,1000,151.2,-33.5,5,`,
    'line 2: lat="151.2" is not within ±90',
  ],
  [`${HEADER}\nfix,1.6E+12,-33.5,151.2,5,`, "line 2: timestamp_ms"],
  [`${HEADER}\nfix,1000,-33,5,151,2,5,`, "line 2: 8 values for 6 columns"],
])("refuses %j", (text, message) => {
  expect(() => parseRideCsv(text)).toThrow(message);
});
