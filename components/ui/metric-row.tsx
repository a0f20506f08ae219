import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Figure, type FigureProps } from "./figure";

export interface Metric extends Pick<FigureProps, "value" | "unit"> {
  label: string;
}

interface MetricRowProps {
  metrics: readonly Metric[];
  /** Lets large text take unequal columns before it wraps. */
  isDense?: boolean;
}

/** Labelled figures in centred columns. Columns wrap when large text does not fit. */
export function MetricRow({
  metrics,
  isDense = false,
}: MetricRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          aria-label={[label, value, unit].join(" ").trim()}
          style={[
            styles.column,
            isDense ? styles.denseColumn : styles.equalColumn,
          ]}
        >
          <AppText variant="label" color="muted" align="center">
            {label}
          </AppText>
          <Figure value={value} unit={unit} align="center" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.sm,
    overflow: "hidden",
  },
  column: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    // The negative margin moves the first column's border outside the row, where it is clipped.
    marginLeft: -1,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  // Three columns leave no free space, which would go to the widest figure and misalign stacked rows.
  equalColumn: { minWidth: "33.3%", marginRight: 1 },
  // As wide as a typical figure, so that columns are equal at the default text size.
  denseColumn: { minWidth: 84 },
}));
