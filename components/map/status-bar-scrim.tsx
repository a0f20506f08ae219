import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** Fades the top of a full-screen map into the page colour, so that the status bar stays readable. */
export function StatusBarScrim(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View style={[styles.scrim, { height: insets.top + SPACING.xl }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0.92} />
            <Stop offset={0.55} stopColor={colors.page} stopOpacity={0.75} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
});
