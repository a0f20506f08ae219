import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX } from "d3-shape";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { SPACING } from "@/constants/theme";
import { TYPE_STYLES } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";

const CHART_HEIGHT = 92;
/** Aligns the outer grid lines with the centres of their labels. */
const VERTICAL_INSET = TYPE_STYLES.unit.lineHeight / 2;
/** The y axis starts at a multiple of this, and so do its middle and top labels. */
const Y_AXIS_STEP = 10;

export interface ChartPoint {
  x: number;
  y: number;
}

interface LineChartProps {
  /** At least two points and at most a few hundred, ordered by `x`, in display units. */
  points: readonly ChartPoint[];
  /** What the chart shows, for screen readers. */
  description: string;
  startLabel: string;
  endLabel: string;
  formatYLabel: (y: number) => string;
  /** Starts the y axis at 0, and not just below the lowest point. */
  hasZeroBaseline?: boolean;
}

function calculateYDomain(
  points: readonly ChartPoint[],
  hasZeroBaseline: boolean,
): [number, number] {
  const values = points.map(({ y }) => y);
  if (hasZeroBaseline) values.push(0);
  const bottom = Math.floor(Math.min(...values) / Y_AXIS_STEP) * Y_AXIS_STEP;
  const stepCountPerHalf = Math.ceil(
    (Math.max(...values) - bottom) / (2 * Y_AXIS_STEP),
  );
  return [bottom, bottom + 2 * Y_AXIS_STEP * Math.max(1, stepCountPerHalf)];
}

export function LineChart({
  points,
  description,
  startLabel,
  endLabel,
  formatYLabel,
  hasZeroBaseline = false,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const [bottom, top] = calculateYDomain(points, hasZeroBaseline);
  const ticks = [top, (top + bottom) / 2, bottom];
  const xValues = points.map(({ x }) => x);
  const scaleX = scaleLinear(
    [Math.min(...xValues), Math.max(...xValues)],
    [0, width],
  );
  const scaleY = scaleLinear(
    [bottom, top],
    [CHART_HEIGHT - VERTICAL_INSET, VERTICAL_INSET],
  );
  const createAreaPath = area<ChartPoint>()
    .curve(curveMonotoneX)
    .x(({ x }) => scaleX(x))
    .y0(scaleY(bottom))
    .y1(({ y }) => scaleY(y));
  const createLinePath = createAreaPath.lineY1();

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.yAxis}>
        {ticks.map((tick) => (
          <AxisLabel key={tick} text={formatYLabel(tick)} />
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={colors.divider}
            />
          ))}
          <Path
            d={createAreaPath(points) ?? ""}
            fill={colors.accent}
            fillOpacity={0.13}
          />
          <Path
            d={createLinePath(points) ?? ""}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.xAxis}>
          <AxisLabel text={startLabel} />
          <AxisLabel text={endLabel} />
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="unit" color="muted">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACING.sm },
  yAxis: { height: CHART_HEIGHT, justifyContent: "space-between" },
  plot: { flex: 1 },
  xAxis: { flexDirection: "row", justifyContent: "space-between" },
});
