import { memo, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Path } from "react-native-svg";

import type {
  MapLine,
  MapViewProps,
  SizedMapViewProps,
} from "@/lib/map/map-view-props";
import { calculateMarkerRotation, MARKER_SIZE } from "@/lib/map/markers";
import {
  calculateScreenCenter,
  projectToScreen,
} from "@/lib/map/screen-projection";
import {
  calculatePlaneTransform,
  createLinePathData,
  PLANE_EXTENT,
  selectPlane,
  type SvgPlane,
} from "@/lib/map/svg-plane";

import { useSvgViewport } from "./use-svg-viewport";

const LINE_TOUCH_WIDTH = 32;
const GRID_SPACING = 64;
const GRID_PATH_DATA = Array.from(
  { length: (2 * PLANE_EXTENT) / GRID_SPACING },
  (_, index) => {
    const offset = index * GRID_SPACING - PLANE_EXTENT;
    return `M${offset},${-PLANE_EXTENT}V${PLANE_EXTENT}M${-PLANE_EXTENT},${offset}H${PLANE_EXTENT}`;
  },
).join("");

/** Draws lines and markers on a grid, with no base map. */
export function SvgMapView({ size, ...props }: MapViewProps): ReactNode {
  return size && <SvgMap {...props} size={size} />;
}

function SvgMap(props: SizedMapViewProps): ReactNode {
  const { theme, size, padding, lines, markers, MarkerArtwork } = props;
  const screenCenter = calculateScreenCenter(size, padding);
  const { viewport, gesture } = useSvgViewport(props, screenCenter);
  const plane = selectPlane(viewport);
  const { transform, scale } = calculatePlaneTransform(
    plane,
    viewport,
    screenCenter,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map}>
        <Svg width={size.width} height={size.height}>
          <G
            transform={transform}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path
              d={GRID_PATH_DATA}
              stroke={theme.colors.divider}
              strokeWidth={1 / scale}
            />
            {lines.map((line) => (
              <SvgLine key={line.id} {...line} {...plane} scale={scale} />
            ))}
          </G>
        </Svg>
        {markers.map((marker) => {
          const { x, y } = projectToScreen(
            marker.point,
            viewport,
            screenCenter,
          );
          return (
            <View
              key={marker.kind}
              testID={`marker-${marker.kind}`}
              style={[styles.marker, { left: x, top: y }]}
            >
              <MarkerArtwork
                kind={marker.kind}
                rotationDegrees={calculateMarkerRotation(
                  marker,
                  viewport.headingDegrees,
                )}
              />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const SvgLine = memo(function SvgLine({
  points,
  color,
  width,
  onPress,
  zoom,
  originX,
  originY,
  scale,
}: MapLine & SvgPlane & { scale: number }): ReactNode {
  const pathData = useMemo(
    () => createLinePathData(points, { zoom, originX, originY }),
    [points, zoom, originX, originY],
  );
  if (!pathData) return null;

  return (
    <>
      <Path d={pathData} stroke={color} strokeWidth={width / scale} />
      {onPress && (
        <Path
          d={pathData}
          stroke="transparent"
          strokeWidth={LINE_TOUCH_WIDTH / scale}
          onPress={() => onPress()}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  marker: {
    position: "absolute",
    margin: -MARKER_SIZE / 2,
    pointerEvents: "none",
  },
});
