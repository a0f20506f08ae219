import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { RouteOption } from "@/lib/api/types";
import { calculateRoadMix, ROAD_COLORS } from "@/lib/routes/road-mix";

interface RoadBarProps {
  option: RouteOption;
  height: number;
}

/** The share of each road type. It is decorative: the text beside it gives the lengths. */
export function RoadBar({ option, height }: RoadBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {calculateRoadMix(option).map(({ roadType, distanceMeters }) => (
        <View
          key={roadType}
          style={{
            flexGrow: distanceMeters,
            minWidth: SPACING.xs,
            backgroundColor: colors[ROAD_COLORS[roadType]],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACING.xxs,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
