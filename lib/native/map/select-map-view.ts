import Constants from "expo-constants";
import { Platform } from "react-native";

import type { MapViewComponent } from "@/lib/map/map-view-props";

import { NativeMapView } from "./native-map-view";
import { SvgMapView } from "./svg-map-view";

/** Google Maps crashes the app if it is mounted with no API key. Apple Maps needs none. */
export function selectMapView(): MapViewComponent {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return Platform.OS === "ios" || hasGoogleMapsKey ? NativeMapView : SvgMapView;
}
