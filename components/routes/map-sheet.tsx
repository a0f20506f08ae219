import type { ComponentProps, ComponentPropsWithRef, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { OVERLAY_SHADOW, RADIUS, SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/use-is-compact";
import { createStylesHook } from "@/hooks/use-theme";

const MAX_SHARE_OF_WINDOW_HEIGHT = 0.62;

type MapSheetProps = ComponentProps<typeof ButtonRow> &
  ComponentPropsWithRef<typeof ScrollView>;

/** A non-modal sheet at the foot of the map. With large text, its content scrolls above the buttons. */
export function MapSheet({
  primary,
  secondary,
  ...scrollProps
}: MapSheetProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const maxHeight = useSafeAreaFrame().height * MAX_SHARE_OF_WINDOW_HEIGHT;

  return (
    <View
      style={[styles.sheet, isCompact && styles.compactSheet, { maxHeight }]}
    >
      <ScrollView alwaysBounceVertical={false} {...scrollProps} />
      <ButtonRow primary={primary} secondary={secondary} />
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    gap: SPACING.cardGap,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.divider}, ${OVERLAY_SHADOW}`,
  },
  compactSheet: {
    gap: SPACING.xs + SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.dashboard,
    borderTopRightRadius: RADIUS.dashboard,
  },
}));
