import { DEFAULT_CAMERA } from "@/lib/map/cameras";
import type { MapViewProps, SizedMapViewProps } from "@/lib/map/map-view-props";
import type { Map as MapLibreMap } from "maplibre-gl";
import { type ReactNode, useRef } from "react";

import { PreviewMarker } from "./preview-marker";
import { createCameraOptions, useMapCamera } from "./use-map-camera";
import { useMapGestures } from "./use-map-gestures";
import { useMapLines } from "./use-map-lines";
import { useMapLibreMap } from "./use-maplibre-map";
import { useThrottledValue } from "./use-throttled-value";

/** A frame is slow under software WebGL, and GPS playback changes the props many times a second. */
const UPDATE_INTERVAL_MS = 300;

/** The browser preview's map, drawn by MapLibre. */
export function PreviewMapView({ size, ...props }: MapViewProps): ReactNode {
  return size && <MapCanvas {...props} size={size} />;
}

function MapCanvas(props: SizedMapViewProps): ReactNode {
  const { theme, camera, size, padding, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const drawnProps = useThrottledValue(props, UPDATE_INTERVAL_MS);
  const { map, isIdle } = useMapLibreMap(
    containerRef,
    theme,
    createCameraOptions(camera ?? DEFAULT_CAMERA, size, padding),
  );

  return (
    <div
      ref={containerRef}
      data-map-idle={isIdle}
      inert={!isInteractive}
      style={{ position: "absolute", inset: 0, isolation: "isolate" }}
    >
      {map && <MapContent {...drawnProps} map={map} />}
    </div>
  );
}

function MapContent({
  map,
  ...props
}: SizedMapViewProps & { map: MapLibreMap }): ReactNode {
  useMapCamera(map, props.camera, props.size, props.padding);
  useMapLines(map, props.lines);
  useMapGestures(map, props);

  return props.markers.map((marker) => (
    <PreviewMarker
      key={marker.kind}
      map={map}
      marker={marker}
      MarkerArtwork={props.MarkerArtwork}
    />
  ));
}
