import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

const RING_RADIUS = 47;
const STROKE_WIDTH = 5.5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** Above this, the round ends of an incomplete arc would touch and look complete. */
const MAX_INCOMPLETE_FRACTION = 0.96;

interface ProgressRingProps extends PropsWithChildren {
  fraction: number;
  size: number;
}

/** A decorative ring around `children`, filled clockwise from the top. */
export function ProgressRing({
  fraction,
  size,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const drawnFraction =
    fraction < 1 ? Math.min(fraction, MAX_INCOMPLETE_FRACTION) : 1;

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg
        viewBox="-50 -50 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={RING_RADIUS}
          fill={fraction < 1 ? "none" : colors.goldTint}
          stroke={colors.divider}
          strokeWidth={STROKE_WIDTH}
        />
        {fraction > 0 && (
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.gold}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[drawnFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
