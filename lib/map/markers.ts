import type { MapMarker } from "./map-view-props";

/** The width and height of a marker's artwork. */
export const MARKER_SIZE = 56;

/** In drawing order, first at the bottom. */
export const MARKER_KINDS: readonly MapMarker["kind"][] = [
  "start",
  "destination",
  "position",
];

/** Returns the direction of the marker's arrow on the screen, or undefined if it has no heading. */
export function calculateMarkerRotation(
  { headingDegrees }: MapMarker,
  mapHeadingDegrees: number,
): number | undefined {
  return headingDegrees === undefined
    ? undefined
    : headingDegrees - mapHeadingDegrees;
}
