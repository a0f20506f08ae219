import * as fc from "fast-check";

fc.configureGlobal({ seed: 2000, numRuns: 300 });

export function createRangeArbitrary(min, max) {
  const stepCount = 1_000_000;
  return fc
    .nat(stepCount)
    .map((step) => min + ((max - min) * step) / stepCount);
}

export const locationArbitrary = fc.record({
  lat: createRangeArbitrary(-37.6, -28.1),
  lon: createRangeArbitrary(140.9, 153.7),
});

export const screenPointArbitrary = fc.record({
  x: createRangeArbitrary(0, 440),
  y: createRangeArbitrary(0, 960),
});

export const viewportArbitrary = fc.record({
  center: locationArbitrary,
  zoom: createRangeArbitrary(4, 19),
  headingDegrees: createRangeArbitrary(0, 360),
});
