import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

interface ActionBarProps extends PropsWithChildren {
  /** Matches the wider gutters of a reading page. */
  hasWideGutters?: boolean;
}

/** The bar at the foot of a screen without tabs. It keeps its buttons above the home indicator. */
export function ActionBar({
  hasWideGutters = false,
  children,
}: ActionBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        hasWideGutters && { paddingHorizontal: SPACING.xl },
        { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.md) },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
