import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { StatusBarScrim } from "@/components/map/status-bar-scrim";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";

import { PlannerMap } from "./planner-map";

interface PlannerLayoutProps {
  top: ReactNode;
  /** Floats on the area in which the map fits its camera. */
  middle: ReactNode;
  bottom?: ReactNode;
}

/** A full-screen map below three overlays. Touches that miss the overlays' controls reach the map. */
export function PlannerLayout({
  top,
  middle,
  bottom,
}: PlannerLayoutProps): ReactNode {
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);

  return (
    <Screen>
      <PlannerMap padding={{ top: topHeight, bottom: bottomHeight }} />
      <StatusBarScrim />
      <View
        style={styles.overlay}
        onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
      >
        {top}
      </View>
      <View style={[styles.overlay, styles.middle]}>{middle}</View>
      <View
        style={styles.overlay}
        onLayout={(event) => setBottomHeight(event.nativeEvent.layout.height)}
      >
        {bottom}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "box-none" },
  middle: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
