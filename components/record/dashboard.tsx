import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { OverlayTheme } from "@/components/ui/app-theme";
import { Divider } from "@/components/ui/divider";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

import { LiveMetrics } from "./live-metrics";

interface DashboardProps {
  /** The row above the figures. */
  header: ReactNode;
  controls: ReactNode;
}

/** The dark panel below the map. With large text its figures scroll, and `controls` stay visible. */
export function Dashboard({ header, controls }: DashboardProps): ReactNode {
  const styles = useStyles();
  return (
    <OverlayTheme>
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.figures}
        >
          {header}
          {header && <Divider />}
          <LiveMetrics />
        </ScrollView>
        <View style={styles.controls}>{controls}</View>
      </View>
    </OverlayTheme>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    maxHeight: "60%",
    gap: SPACING.card,
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: RADIUS.dashboard,
    borderTopRightRadius: RADIUS.dashboard,
    backgroundColor: colors.dashboard,
  },
  figures: { gap: SPACING.cardGap, paddingHorizontal: SPACING.lg },
  controls: { paddingHorizontal: SPACING.lg },
}));
