import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, RADIUS, SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

interface ProgressBarProps {
  /** Completed share. A value above 1 fills the bar. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = "accent",
  trackColor = "inset",
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.floor(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SIZE.progressBar,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
