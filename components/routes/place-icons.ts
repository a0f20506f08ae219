import type { IconName } from "@/components/ui/icon";
import type { Place } from "@/lib/routes/place";

export const PLACE_ICONS: Record<Place["kind"], IconName> = {
  suburb: "home-group",
  town: "city-variant",
  street: "road-variant",
  address: "map-marker",
  station: "train",
  wharf: "ferry",
  park: "tree",
  beach: "beach",
  school: "school",
  university: "school",
  hospital: "hospital-box",
  shop: "shopping",
  bike_shop: "bicycle",
  food: "silverware-fork-knife",
  sport: "soccer",
  accommodation: "bed",
  landmark: "star",
  other: "map-marker",
  home: "home",
  work: "briefcase",
  pin: "map-marker",
};
