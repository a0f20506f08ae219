import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import { Marker } from "react-native-maps";

import type { MapMarker, MapViewProps } from "@/lib/map/map-view-props";
import { calculateMarkerRotation } from "@/lib/map/markers";

import { toLatLng } from "./native-camera";

/** Apple Maps ignores `anchor` and always centres the view. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const HIDDEN_MARKER_POINT = { lat: 0, lon: 0 };

interface NativeMarkerProps extends Pick<
  MapViewProps,
  "markers" | "MarkerArtwork"
> {
  kind: MapMarker["kind"];
  mapHeadingDegrees: number;
  zIndex: number;
}

/** Shows the entry of `markers` that has `kind`. If there is none, it stays mounted and is transparent. */
export function NativeMarker({
  kind,
  markers,
  mapHeadingDegrees,
  zIndex,
  MarkerArtwork,
}: NativeMarkerProps): ReactNode {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const marker = markers.find((candidate) => candidate.kind === kind);
  const rotationDegrees =
    marker && calculateMarkerRotation(marker, mapHeadingDegrees);

  // Android shows a bitmap of the artwork, and refreshes it only after a layout change or a redraw command.
  useEffect(() => markerRef.current?.redraw(), [rotationDegrees]);

  return (
    <Marker
      ref={markerRef}
      identifier={kind}
      coordinate={toLatLng(marker?.point ?? HIDDEN_MARKER_POINT)}
      opacity={marker ? 1 : 0}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      {/* The artwork rotates itself, because Apple Maps ignores a marker's `rotation`. */}
      <MarkerArtwork kind={kind} rotationDegrees={rotationDegrees} />
    </Marker>
  );
}
