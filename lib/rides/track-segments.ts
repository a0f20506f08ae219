import { type LatLon, toLatLon } from "@/lib/geo/coordinates";

import type { RideTrack } from "./ride-types";

/** Returns one line for each stretch between pauses. The first segment starts at index 0, listed or not. */
export function splitTrackSegments(ride: RideTrack): LatLon[][] {
  const laterIndices = ride.segment_start_indices?.filter((index) => index > 0);
  const startIndices = [0].concat(laterIndices ?? []);
  return startIndices.map((startIndex, segmentIndex) =>
    ride.track.coordinates
      .slice(startIndex, startIndices[segmentIndex + 1])
      .map(toLatLon),
  );
}
