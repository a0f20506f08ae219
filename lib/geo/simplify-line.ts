import simplify from "simplify-js";

import { type LatLon, projectToMeters } from "./coordinates";

/** Returns the subset of `points` that stays within `toleranceMeters` of the line, with both ends kept. */
export function simplifyLine<Point extends LatLon>(
  points: readonly Point[],
  toleranceMeters: number,
): Point[] {
  const [origin] = points;
  if (!origin) return [];
  const vertices = points.map((point) => ({
    ...projectToMeters(origin, point),
    point,
  }));
  // simplify-js returns the objects that it is given, which its types do not express.
  const keptVertices = simplify(
    vertices,
    toleranceMeters,
    true,
  ) as typeof vertices;
  return keptVertices.map(({ point }) => point);
}
