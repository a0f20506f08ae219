import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, {
  type Camera,
  type EdgePadding,
  type MapViewProps as NativeMapViewProps,
} from "react-native-maps";
import { SafeAreaListener } from "react-native-safe-area-context";

import { DEFAULT_CAMERA, NO_PADDING } from "@/lib/map/cameras";
import type { MapPadding, SizedMapViewProps } from "@/lib/map/map-view-props";
import { MARKER_KINDS } from "@/lib/map/markers";
import { calculateViewport } from "@/lib/map/viewport";

import { createGoogleMapStyle } from "./google-map-style";
import { createNativeCamera } from "./native-camera";
import { NativeLines } from "./native-lines";
import { NativeMarker } from "./native-marker";
import { useCameraCommands } from "./use-camera-commands";
import { useRequestedViewport } from "./use-requested-viewport";

const FIXED_PROPS: NativeMapViewProps = {
  mapType: Platform.OS === "ios" ? "mutedStandard" : "standard",
  moveOnMarkerPress: false,
  pitchEnabled: false,
  poiClickEnabled: false,
  showsBuildings: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  zoomControlEnabled: false,
  style: StyleSheet.absoluteFill,
};

interface NativeMapProps extends SizedMapViewProps {
  /** The camera at the end of the last movement. It applies while `camera` is null. */
  idleCamera: Camera | null;
  onCameraIdle: (camera: Camera) => void;
}

/** One instance of Apple Maps or Google Maps. */
export function NativeMap(props: NativeMapProps): ReactNode {
  const { theme, size, padding, idleCamera, onCameraIdle } = props;
  const [map, setMap] = useState<MapView | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [insets, setInsets] = useState(NO_PADDING);
  const viewport = useRequestedViewport(props);
  useCameraCommands(isReady ? map : null, viewport, props);

  const camera =
    !viewport && idleCamera
      ? idleCamera
      : createNativeCamera(
          viewport ?? calculateViewport(DEFAULT_CAMERA, size, padding),
          size.height,
        );

  function reportIdleCamera(): void {
    // getCamera rejects if the native view has been removed, and then there is no camera to report.
    map?.getCamera().then(onCameraIdle, () => {});
  }

  return (
    <SafeAreaListener onChange={(safeArea) => setInsets(safeArea.insets)}>
      <MapView
        {...FIXED_PROPS}
        {...createGestureProps(props)}
        ref={setMap}
        initialCamera={camera}
        // Android throws a NullPointerException if the padding changes between layout and onMapReady.
        mapPadding={isReady ? createMapPadding(padding, insets) : undefined}
        // Apple Maps ignores the camera's heading unless rotation is enabled.
        rotateEnabled={camera.heading !== 0}
        userInterfaceStyle={theme.scheme}
        customMapStyle={createGoogleMapStyle(theme.colors)}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportIdleCamera}
      >
        <MapFeatures {...props} mapHeadingDegrees={camera.heading} />
      </MapView>
      {/* Apple Maps shows a whole country until it is ready and applies initialCamera. */}
      {!isReady && (
        <View
          testID="map-cover"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: theme.colors.mapBackground },
          ]}
        />
      )}
    </SafeAreaListener>
  );
}

/**
 * On Android, react-native-maps 1.27 overwrites the child at the index of an insertion, and can never remove it.
 * So a fixed set of markers comes first and lines are appended. React Native orders native children by zIndex.
 */
function MapFeatures({
  lines,
  markers,
  mapHeadingDegrees,
  MarkerArtwork,
}: SizedMapViewProps & { mapHeadingDegrees: number }): ReactNode {
  return (
    <>
      {MARKER_KINDS.map((kind, index) => (
        <NativeMarker
          key={kind}
          kind={kind}
          markers={markers}
          mapHeadingDegrees={mapHeadingDegrees}
          zIndex={index}
          MarkerArtwork={MarkerArtwork}
        />
      ))}
      <NativeLines lines={lines} firstZIndex={MARKER_KINDS.length} />
    </>
  );
}

function createMapPadding(
  padding: MapPadding,
  safeAreaInsets: MapPadding,
): EdgePadding {
  // iOS adds the map's safe-area insets, which `padding` already includes.
  const addedInsets = Platform.OS === "ios" ? safeAreaInsets : NO_PADDING;
  return {
    top: Math.max(padding.top - addedInsets.top, 0),
    bottom: Math.max(padding.bottom - addedInsets.bottom, 0),
    left: 0,
    right: 0,
  };
}

function createGestureProps({
  onLongPress,
  onPan,
}: SizedMapViewProps): NativeMapViewProps {
  const googlePanProps: NativeMapViewProps = {
    onRegionChangeStart: (_region, { isGesture }) => {
      if (isGesture) onPan?.();
    },
  };
  // Apple Maps does not report isGesture, so a drag, a double tap and a pinch are each detected.
  const applePanProps: NativeMapViewProps = {
    onPanDrag: () => onPan?.(),
    onDoublePress: () => onPan?.(),
    onTouchStart: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 1) onPan?.();
    },
  };

  return {
    ...(Platform.OS === "ios" ? applePanProps : googlePanProps),
    onLongPress: ({ nativeEvent: { coordinate } }) =>
      onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude }),
  };
}
