import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { Badge } from "@/lib/api/types";

import { BadgeArtwork } from "./badge-artwork";

const ARTWORK_SIZE = 78;

interface FeatureCardProps extends PropsWithChildren {
  badge: Badge;
  isLocked?: boolean;
  overline: string;
  title: string;
  /** Makes the whole card one control, with this accessible name. */
  action?: { label: string; onPress: () => void };
}

/** The green card above the grid. */
export function FeatureCard({
  badge,
  isLocked,
  overline,
  title,
  action,
  children,
}: FeatureCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card
      aria-label={action?.label}
      onPress={action?.onPress}
      style={styles.card}
    >
      <BadgeArtwork badge={badge} size={ARTWORK_SIZE} isLocked={isLocked} />
      <View style={styles.body}>
        <View>
          <AppText variant="overline" color="gold">
            {overline}
          </AppText>
          <AppText variant="sheetTitle" color="onFeature">
            {title}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    borderWidth: 0,
    backgroundColor: colors.featureCard,
  },
  body: { flex: 1, gap: SPACING.xs + SPACING.xxs },
}));
