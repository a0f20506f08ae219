import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import Svg, { Circle, Path } from "react-native-svg";

import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { OUTLINE_SIZE } from "@/lib/rides/ride-outline";
import type { RideOutline } from "@/lib/rides/ride-types";

const MIN_REGULAR_WINDOW_WIDTH = 375;
const MARGIN = 20;
const VIEW_BOX_SIZE = OUTLINE_SIZE + 2 * MARGIN;

interface TrackThumbnailProps {
  outline: RideOutline;
}

export function TrackThumbnail({ outline }: TrackThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const size = useSafeAreaFrame().width < MIN_REGULAR_WINDOW_WIDTH ? 52 : 72;
  const start = outline.at(0)?.at(0);
  const end = outline.at(-1)?.at(-1);

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.inset }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Path
          d={outline
            .filter((line) => line.length > 0)
            .map((line) => `M${line.join("L")}`)
            .join("")}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && (
          <Circle
            cx={start[0]}
            cy={start[1]}
            r={6}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={3}
          />
        )}
        {end && <Circle cx={end[0]} cy={end[1]} r={6.5} fill={colors.text} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile },
});
