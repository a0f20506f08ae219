import type { MapMarker, MapViewProps } from "@/lib/map/map-view-props";
import { MARKER_KINDS } from "@/lib/map/markers";
import { type Map as MapLibreMap, Marker } from "maplibre-gl";
import { type ReactNode, useEffect, useState } from "react";
import { createPortal } from "react-dom";

interface PreviewMarkerProps extends Pick<MapViewProps, "MarkerArtwork"> {
  map: MapLibreMap;
  marker: MapMarker;
}

function createMapLibreMarker(kind: MapMarker["kind"]): Marker {
  const element = document.createElement("div");
  element.dataset.mapMarker = kind;
  element.ariaHidden = "true";
  element.style.cssText = `display: flex; pointer-events: none; z-index: ${MARKER_KINDS.indexOf(kind)}`;
  return new Marker({ element, rotationAlignment: "map" });
}

export function PreviewMarker({
  map,
  marker: { kind, point, headingDegrees },
  MarkerArtwork,
}: PreviewMarkerProps): ReactNode {
  const [mapLibreMarker] = useState(() => createMapLibreMarker(kind));

  useEffect(() => {
    mapLibreMarker.setLngLat(point).setRotation(headingDegrees);
  }, [mapLibreMarker, point, headingDegrees]);

  useEffect(() => {
    mapLibreMarker.addTo(map);
    return () => void mapLibreMarker.remove();
  }, [mapLibreMarker, map]);

  return createPortal(
    <MarkerArtwork
      kind={kind}
      rotationDegrees={headingDegrees === undefined ? undefined : 0}
    />,
    mapLibreMarker.getElement(),
  );
}
