import type { MapViewProps } from "@/lib/map/map-view-props";
import type {
  Map as MapLibreMap,
  MapMouseEvent,
  MapTouchEvent,
} from "maplibre-gl";
import { useEffect, useEffectEvent } from "react";

import { LINES_ID } from "./map-style";

const LONG_PRESS_DURATION_MS = 500;
const LINE_HIT_SLOP = 12;

export function useMapGestures(
  map: MapLibreMap,
  {
    lines,
    onLongPress,
    onPan,
  }: Pick<MapViewProps, "lines" | "onLongPress" | "onPan">,
): void {
  const handlePan = useEffectEvent(() => onPan?.());

  const handleLongPress = useEffectEvent(
    ({ lngLat }: MapMouseEvent | MapTouchEvent) =>
      onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }),
  );

  const handleClick = useEffectEvent(({ point: { x, y } }: MapMouseEvent) => {
    const hitIds = map
      .queryRenderedFeatures(
        [
          [x - LINE_HIT_SLOP, y - LINE_HIT_SLOP],
          [x + LINE_HIT_SLOP, y + LINE_HIT_SLOP],
        ],
        { layers: [LINES_ID] },
      )
      .map(({ properties }) => properties.id);
    lines
      .findLast(({ id, onPress }) => onPress && hitIds.includes(id))
      ?.onPress?.();
  });

  useEffect(() => {
    let timeoutId: number | undefined;

    function cancelPress(): void {
      window.clearTimeout(timeoutId);
    }

    function startPress(event: MapMouseEvent | MapTouchEvent): void {
      cancelPress();
      if ("points" in event && event.points.length > 1) return;
      timeoutId = window.setTimeout(
        () => handleLongPress(event),
        LONG_PRESS_DURATION_MS,
      );
    }

    const subscriptions = [
      map.on("mousedown", startPress),
      map.on("touchstart", startPress),
      map.on("mouseup", cancelPress),
      map.on("touchend", cancelPress),
      map.on("touchcancel", cancelPress),
      map.on("click", (event) => handleClick(event)),
      map.on("movestart", ({ originalEvent }) => {
        if (!originalEvent) return;
        cancelPress();
        handlePan();
      }),
    ];
    return () => {
      cancelPress();
      for (const subscription of subscriptions) subscription.unsubscribe();
    };
  }, [map]);
}
