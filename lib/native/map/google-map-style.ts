import type { MapStyleElement } from "react-native-maps";

import type { Colors } from "@/constants/theme";

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Returns a low-contrast style with no coloured roads, which would compete with a route's road colours. */
export function createGoogleMapStyle(colors: Colors): MapStyleElement[] {
  return [
    createColorRule("all", "geometry", colors.mapBackground),
    createColorRule("all", "labels.text.fill", colors.muted),
    createColorRule("all", "labels.text.stroke", colors.page),
    createColorRule("poi.park", "geometry", colors.mapPark),
    createColorRule("water", "geometry", colors.mapWater),
    createColorRule("road", "geometry.fill", colors.mapRoad),
    createColorRule("road", "geometry.stroke", colors.mapRoadCasing),
    createColorRule("transit.line", "geometry", colors.divider),
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { featureType: "poi.business", stylers: [{ visibility: "off" }] },
  ];
}
