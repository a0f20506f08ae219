import simplify from "simplify-js";

import type { LatLon } from "@/lib/geo/coordinates";

import { type Point, projectToWorld } from "./mercator";
import { calculateWorldSize, type Viewport } from "./viewport";

/**
 * The coordinate system of the SVG map's paths: the world at an integer zoom, with its origin near the screen.
 * Nearby viewports share a plane, so most frames of a gesture change one transform and no path.
 */
export interface SvgPlane {
  zoom: number;
  originX: number;
  originY: number;
}

const ORIGIN_SPACING = 512;
const SIMPLIFY_TOLERANCE = 0.25;
/** Half the side of the square that is drawn. It covers a rotated screen at any offset from the origin. */
export const PLANE_EXTENT = 2048;

function projectToPlane(location: LatLon, plane: SvgPlane): Point {
  const worldSize = calculateWorldSize(plane.zoom);
  const { x, y } = projectToWorld(location);
  return { x: x * worldSize - plane.originX, y: y * worldSize - plane.originY };
}

export function selectPlane(viewport: Viewport): SvgPlane {
  const zoom = Math.floor(viewport.zoom);
  const { x, y } = projectToPlane(viewport.center, {
    zoom,
    originX: 0,
    originY: 0,
  });
  return {
    zoom,
    originX: Math.round(x / ORIGIN_SPACING) * ORIGIN_SPACING,
    originY: Math.round(y / ORIGIN_SPACING) * ORIGIN_SPACING,
  };
}

/** Returns the SVG transform from `plane` to the screen, and its scale factor. */
export function calculatePlaneTransform(
  plane: SvgPlane,
  viewport: Viewport,
  screenCenter: Point,
): { transform: string; scale: number } {
  const center = projectToPlane(viewport.center, plane);
  const scale = 2 ** (viewport.zoom - plane.zoom);
  const transform = [
    `translate(${screenCenter.x} ${screenCenter.y})`,
    `rotate(${-viewport.headingDegrees})`,
    `scale(${scale})`,
    `translate(${-center.x} ${-center.y})`,
  ].join(" ");
  return { transform, scale };
}

function isSegmentOutsideExtent(from: Point, to: Point): boolean {
  return (
    Math.min(from.x, to.x) > PLANE_EXTENT ||
    Math.max(from.x, to.x) < -PLANE_EXTENT ||
    Math.min(from.y, to.y) > PLANE_EXTENT ||
    Math.max(from.y, to.y) < -PLANE_EXTENT
  );
}

function formatSubpath(vertices: readonly Point[]): string {
  const pairs = vertices.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `M${pairs.join("L")}`;
}

/** Returns path data for the parts of a line that are within `PLANE_EXTENT`, simplified for the plane's zoom. */
export function createLinePathData(
  points: readonly LatLon[],
  plane: SvgPlane,
): string {
  const subpaths: Point[][] = [];
  let previousVertex: Point | undefined;

  for (const point of points) {
    const vertex = projectToPlane(point, plane);
    if (previousVertex && !isSegmentOutsideExtent(previousVertex, vertex)) {
      const subpath = subpaths.at(-1);
      if (subpath?.at(-1) === previousVertex) subpath.push(vertex);
      else subpaths.push([previousVertex, vertex]);
    }
    previousVertex = vertex;
  }

  return subpaths
    .map((subpath) => formatSubpath(simplify(subpath, SIMPLIFY_TOLERANCE)))
    .join("");
}
