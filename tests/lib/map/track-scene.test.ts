import { expect, test } from "vitest";

import { THEMES } from "@/constants/theme";
import { DEFAULT_CAMERA } from "@/lib/map/cameras";
import { createTrackScene } from "@/lib/map/track-scene";

const { colors } = THEMES.light;
const START = { lat: -33.8, lon: 151 };
const PAUSE = { lat: -33.81, lon: 151.02 };
const RESUME = { lat: -33.9, lon: 151.1 };
const FINISH = { lat: -33.87, lon: 151.2 };
const SEGMENTS = [
  [START, PAUSE],
  [RESUME, FINISH],
];

test("draws each segment as its own line, above all casings", () => {
  expect(createTrackScene(SEGMENTS, colors).lines).toMatchObject([
    { points: [START, PAUSE], color: colors.routeCasing },
    { points: [RESUME, FINISH], color: colors.routeCasing },
    { points: [START, PAUSE], color: colors.accent },
    { points: [RESUME, FINISH], color: colors.accent },
  ]);
});

test("reduces a long track to a few hundred vertices and keeps its end", () => {
  const points = Array.from({ length: 30_000 }, (_, index) => ({
    lat: -33.8,
    lon: 150 + index / 20_000,
  }));

  const [line] = createTrackScene([points], colors).lines;

  expect(line.points.length).toBeCloseTo(400, -2);
  expect(line.points.at(-1)).toBe(points.at(-1));
});

test("gives every line a unique id", () => {
  const { lines } = createTrackScene(SEGMENTS, colors);

  expect(new Set(lines.map(({ id }) => id)).size).toBe(4);
});

test("marks the ends of the whole ride", () => {
  expect(createTrackScene(SEGMENTS, colors).markers).toEqual([
    { kind: "start", point: START },
    { kind: "destination", point: FINISH },
  ]);
});

test("fits the camera to all segments", () => {
  expect(createTrackScene(SEGMENTS, colors).camera.bounds).toEqual({
    south: -33.9,
    west: 151,
    north: -33.8,
    east: 151.2,
  });
});

test("shows the default camera for a ride with no points", () => {
  expect(createTrackScene([], colors)).toEqual({
    lines: [],
    markers: [],
    camera: DEFAULT_CAMERA,
  });
});
