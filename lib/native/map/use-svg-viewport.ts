import { useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import { DEFAULT_CAMERA } from "@/lib/map/cameras";
import type { SizedMapViewProps } from "@/lib/map/map-view-props";
import type { Point } from "@/lib/map/mercator";
import {
  panViewport,
  scaleViewport,
  unprojectFromScreen,
} from "@/lib/map/screen-projection";
import { calculateViewport, type Viewport } from "@/lib/map/viewport";

import { useRequestedViewport } from "./use-requested-viewport";

/** Returns the viewport that `camera` and the rider's gestures select, and the gesture to attach to the map. */
export function useSvgViewport(
  props: SizedMapViewProps,
  screenCenter: Point,
): { viewport: Viewport; gesture: ComposedGesture } {
  const { size, padding, onLongPress, onPan } = props;
  const requestedViewport = useRequestedViewport(props);
  const [appliedViewport, setAppliedViewport] = useState<Viewport | null>(null);
  const [viewport, setViewport] = useState(() =>
    calculateViewport(DEFAULT_CAMERA, size, padding),
  );

  if (requestedViewport && requestedViewport !== appliedViewport) {
    setAppliedViewport(requestedViewport);
    setViewport(requestedViewport);
  }

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => onPan?.())
    .onChange(({ changeX: x, changeY: y }) =>
      setViewport((current) => panViewport(current, { x, y })),
    );

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .runOnJS(true)
    .onStart(() => onPan?.())
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      setViewport((current) =>
        scaleViewport(current, scaleChange, { x, y }, screenCenter),
      ),
    );

  const longPress = Gesture.LongPress()
    .withTestId("map-long-press")
    .runOnJS(true)
    .onStart((point) =>
      onLongPress?.(unprojectFromScreen(point, viewport, screenCenter)),
    );

  return {
    viewport,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress),
  };
}
