import { toPosition } from "@/lib/geo/coordinates";
import { isLineUnchanged, selectDrawableLines } from "@/lib/map/lines";
import type { MapLine } from "@/lib/map/map-view-props";
import type { Feature } from "geojson";
import type { GeoJSONSource, Map as MapLibreMap } from "maplibre-gl";
import { useEffect, useRef } from "react";

import { LINES_ID } from "./map-style";

function createFeature(
  { id, points, color, width }: MapLine,
  index: number,
): Feature {
  return {
    type: "Feature",
    properties: { id, color, width, index },
    geometry: { type: "LineString", coordinates: points.map(toPosition) },
  };
}

/** Draws `lines`, and sends MapLibre only those that changed. */
export function useMapLines(map: MapLibreMap, lines: readonly MapLine[]): void {
  const drawnLinesRef = useRef<readonly MapLine[]>([]);

  useEffect(() => {
    const drawnLines = drawnLinesRef.current;
    const nextLines = selectDrawableLines(lines);
    const nextIds = new Set(nextLines.map(({ id }) => id));
    const remove = drawnLines
      .map(({ id }) => id)
      .filter((id) => !nextIds.has(id));
    // An added feature replaces the one with the same id.
    const add = nextLines.flatMap((line, index) =>
      isLineUnchanged(line, drawnLines[index])
        ? []
        : createFeature(line, index),
    );
    drawnLinesRef.current = nextLines;

    if (add.length > 0 || remove.length > 0)
      void map.getSource<GeoJSONSource>(LINES_ID)?.updateData({ add, remove });
  }, [map, lines]);
}
