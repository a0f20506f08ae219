import { type ComponentProps, memo, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { formatTimer } from "@/lib/format/durations";
import { formatSpeed, type Units } from "@/lib/format/measurements";
import { formatCompactDistance } from "@/lib/history/compact-distance";
import type { Split } from "@/lib/history/splits";

interface SplitRowProps {
  split: Split;
  fastestKmh: number;
  units: Units;
}

export const SplitRow = memo(function SplitRow({
  split,
  fastestKmh,
  units,
}: SplitRowProps): ReactNode {
  const distance = formatCompactDistance(split.endMeters, units).text;
  const speed = formatSpeed(split.speedKmh, units).text;
  const time = formatTimer(split.movingSeconds);
  const fraction = fastestKmh > 0 ? split.speedKmh / fastestKmh : 0;

  return (
    <View
      accessible
      aria-label={`${distance}, ${speed}, ${time}`}
      style={styles.row}
    >
      <Cell text={distance} weight="semibold" style={styles.distance} />
      <View aria-hidden style={styles.bar}>
        <ProgressBar fraction={fraction} label={speed} />
      </View>
      <Cell text={speed} align="right" style={styles.speed} />
      <Cell
        text={time}
        weight="bold"
        color="text"
        align="right"
        style={styles.time}
      />
    </View>
  );
});

interface CellProps extends Pick<
  ComponentProps<typeof AppText>,
  "align" | "color" | "weight"
> {
  text: string;
  style: ViewStyle;
}

function Cell({ text, style, ...textProps }: CellProps): ReactNode {
  return (
    <View style={style}>
      <AppText
        variant="secondary"
        color="muted"
        style={styles.digits}
        {...textProps}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  distance: { minWidth: 50 },
  digits: { fontVariant: ["tabular-nums"] },
  bar: { flex: 1 },
  speed: { flexShrink: 1, minWidth: 64 },
  time: { minWidth: 36 },
});
