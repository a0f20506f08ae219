import { Children, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { OverlayTheme } from "@/components/ui/app-theme";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

interface DashboardProps extends PropsWithChildren {
  controls: ReactNode;
}

/** The dark panel below the map. With very large text `children` scroll, and `controls` stay visible. */
export function Dashboard({ controls, children }: DashboardProps): ReactNode {
  const styles = useStyles();
  return (
    <OverlayTheme>
      <View style={styles.panel}>
        {Children.toArray(children).length > 0 && (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.figures}
          >
            {children}
          </ScrollView>
        )}
        <View style={styles.controls}>{controls}</View>
      </View>
    </OverlayTheme>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    maxHeight: "66%",
    gap: SPACING.card,
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: RADIUS.dashboard,
    borderTopRightRadius: RADIUS.dashboard,
    backgroundColor: colors.dashboard,
  },
  figures: { gap: SPACING.cardGap, paddingHorizontal: SPACING.lg },
  controls: { paddingHorizontal: SPACING.lg },
}));
