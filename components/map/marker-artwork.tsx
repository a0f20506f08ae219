import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";
import type { MarkerArtworkProps } from "@/lib/map/map-view-props";
import { MARKER_SIZE } from "@/lib/map/markers";

const VIEW_BOX = `${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`;

const ARROW_PATH = "M0 -8.5L6.5 7L0 3.8L-6.5 7Z";
const FLAG_OUTLINE_PATH = "M-5 7V-6H6V2.1H-5";
const FLAG_SQUARES_PATH =
  "M-5 -6h2.75v2.7H-5zM0.5 -6h2.75v2.7H0.5zM-2.25 -3.3H0.5v2.7h-2.75zM3.25 -3.3H6v2.7H3.25zM-5 -0.6h2.75v2.7H-5zM0.5 -0.6h2.75v2.7H0.5z";

/** Uses no icon font, because Android copies a marker's view into a bitmap and can do so before a glyph is drawn. */
export function MarkerArtwork({
  kind,
  rotationDegrees,
}: MarkerArtworkProps): ReactNode {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={VIEW_BOX}>
      {kind === "position" && (
        <PositionShape rotationDegrees={rotationDegrees} />
      )}
      {kind === "start" && <StartShape />}
      {kind === "destination" && <DestinationShape />}
    </Svg>
  );
}

function PositionShape({
  rotationDegrees,
}: Pick<MarkerArtworkProps, "rotationDegrees">): ReactNode {
  const { colors } = useTheme();
  const hasArrow = rotationDegrees !== undefined;
  return (
    <>
      <Circle
        r={27}
        fill={colors.position}
        fillOpacity={0.18}
        stroke={colors.position}
        strokeOpacity={0.25}
      />
      <Circle
        r={hasArrow ? 15.5 : 9.5}
        fill={colors.position}
        stroke={colors.onPosition}
        strokeWidth={3}
      />
      {hasArrow && (
        <Path
          d={ARROW_PATH}
          fill={colors.onPosition}
          transform={`rotate(${rotationDegrees})`}
        />
      )}
    </>
  );
}

function StartShape(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={10.5} fill={colors.routeCasing} />
      <Circle r={6.5} fill="none" stroke={colors.text} strokeWidth={5} />
    </>
  );
}

function DestinationShape(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        r={14}
        fill={colors.text}
        stroke={colors.routeCasing}
        strokeWidth={2}
      />
      <Path
        d={FLAG_OUTLINE_PATH}
        fill="none"
        stroke={colors.routeCasing}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={FLAG_SQUARES_PATH} fill={colors.routeCasing} />
    </>
  );
}
