import type { ColorName } from "@/constants/theme";
import type { RoadType, RouteOption } from "@/lib/api/types";

/** In display order. */
const ROAD_TYPES = ["cycleway", "quiet", "moderate", "busy", "walk"] as const;

export const ROAD_COLORS: Record<RoadType, ColorName> = {
  cycleway: "roadCycleway",
  quiet: "roadQuiet",
  moderate: "roadModerate",
  busy: "roadBusy",
  walk: "roadWalk",
};

interface RoadTotal {
  roadType: RoadType;
  distanceMeters: number;
}

/** Returns the total length of each road type that `option` uses, in display order. */
export function calculateRoadMix(option: RouteOption): RoadTotal[] {
  return ROAD_TYPES.map((roadType) => ({
    roadType,
    distanceMeters: option.road_segments
      .filter(({ road_type }) => road_type === roadType)
      .reduce((total, { distance_m }) => total + distance_m, 0),
  })).filter(({ distanceMeters }) => distanceMeters > 0);
}
