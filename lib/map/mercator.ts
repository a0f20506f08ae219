import { type LatLon, RADIANS_PER_DEGREE } from "@/lib/geo/coordinates";

/** `x` increases to the right and `y` downwards. */
export interface Point {
  x: number;
  y: number;
}

/** Projects to Web Mercator, with the world as the unit square and the origin at its north-west corner. */
export function projectToWorld({ lat, lon }: LatLon): Point {
  return {
    x: 0.5 + lon / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

/** Inverse of `projectToWorld`. */
export function unprojectFromWorld({ x, y }: Point): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
