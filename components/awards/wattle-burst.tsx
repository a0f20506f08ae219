import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

const TIMING = { duration: 1100, easing: Easing.out(Easing.cubic) };
const START_SCALE = 0.3;
const START_ROTATION_DEGREES = -70;
const SPRIG_ANGLES = [0, 40, 80, 120, 160, 200, 240, 280, 320];

/** A ring of wattle sprigs that expands from behind a badge. It fills its parent, which must be square. */
export function WattleBurst(): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: START_SCALE + (1 - START_SCALE) * progress.get() },
      { rotate: `${(1 - progress.get()) * START_ROTATION_DEGREES}deg` },
    ],
  }));

  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, style]}>
        <Svg viewBox="-120 -120 240 240" width="100%" height="100%">
          <Circle r={84} fill={colors.goldTint} />
          {SPRIG_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle})`} fill={colors.gold}>
              <Path
                d="M0-90Q-8-101 0-114Q8-101 0-90Z"
                transform="rotate(20)"
                fill={colors.accent}
              />
              <Circle cx={-3} cy={-96} r={5.5} />
              <Circle cx={7} cy={-105} r={4} />
              <Circle cx={-2} cy={-113} r={2.8} />
            </G>
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}
