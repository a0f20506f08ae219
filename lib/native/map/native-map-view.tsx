import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import type { Camera } from "react-native-maps";

import type { MapViewProps } from "@/lib/map/map-view-props";

import { NativeMap } from "./native-map";

/** Returns the number of times that the screen has gained focus. */
function useFocusCount(): number {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(false);
  const [focusCount, setFocusCount] = useState(0);

  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused) setFocusCount(focusCount + 1);
  }
  return focusCount;
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({ size, ...props }: MapViewProps): ReactNode {
  const [idleCamera, setIdleCamera] = useState<Camera | null>(null);
  const focusCount = useFocusCount();
  if (!size) return null;

  // Android needs a new instance in two cases. It reads userInterfaceStyle only at creation, and when a hidden
  // screen is attached again, react-native-maps 1.27 restores each polyline with its initial coordinates.
  const instanceKey =
    Platform.OS === "android" ? `${props.theme.scheme}-${focusCount}` : null;

  return (
    <NativeMap
      key={instanceKey}
      {...props}
      size={size}
      idleCamera={idleCamera}
      onCameraIdle={setIdleCamera}
    />
  );
}

NativeMapView.logoHeight = 30;
