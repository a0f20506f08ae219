export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Converts a GeoJSON position, which has longitude first. */
export function toLatLon([lon, lat]: readonly [number, number]): LatLon {
  return { lat, lon };
}

/** Converts to a GeoJSON position, which has longitude first. */
export function toPosition({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

/** Returns the haversine distance. */
export function calculateDistanceMeters(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine ** 2;
  // Rounding can put the haversine of antipodal points above 1, where asin returns NaN.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the offset of `point` from `origin` in metres east (`x`) and north (`y`), on a plane tangent at `origin`. */
export function projectToMeters(
  origin: LatLon,
  point: LatLon,
): { x: number; y: number } {
  return {
    x:
      (point.lon - origin.lon) *
      METERS_PER_DEGREE *
      Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Inverse of `projectToMeters`. */
export function offsetByMeters(
  origin: LatLon,
  eastMeters: number,
  northMeters: number,
): LatLon {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lon:
      origin.lon +
      eastMeters /
        (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Returns the bearing between nearby points, clockwise from north, in [0, 360). */
export function calculateBearingDegrees(from: LatLon, to: LatLon): number {
  const { x, y } = projectToMeters(from, to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the bounding box of `points`, which must not be empty. */
export function calculateBounds(points: readonly LatLon[]): Bounds {
  const bounds = {
    south: Infinity,
    west: Infinity,
    north: -Infinity,
    east: -Infinity,
  };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
