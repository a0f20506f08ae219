import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { Badge } from "@/lib/api/types";

import { BadgeArtwork } from "./badge-artwork";
import { BadgeEntrance } from "./badge-entrance";

const SINGLE_ARTWORK_SIZE = 80;
const STACKED_ARTWORK_SIZE = 52;
const MAX_ARTWORK_COUNT = 3;

interface NewBadgeCardProps {
  badges: readonly Badge[];
  /** By default the card previews what saving a ride will award. Earned badges animate in. */
  isEarned?: boolean;
}

/** The gold card of one or more new badges. It renders nothing if `badges` is empty. */
export function NewBadgeCard({
  badges,
  isEarned = false,
}: NewBadgeCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = badges.length;
  const size = count === 1 ? SINGLE_ARTWORK_SIZE : STACKED_ARTWORK_SIZE;
  if (count === 0) return null;

  return (
    <Card accessible style={styles.card}>
      <View style={styles.artworks}>
        {badges.slice(0, MAX_ARTWORK_COUNT).map((badge, index) =>
          isEarned ? (
            <BadgeEntrance key={badge.id} index={index}>
              <BadgeArtwork badge={badge} size={size} />
            </BadgeEntrance>
          ) : (
            <BadgeArtwork key={badge.id} badge={badge} size={size} />
          ),
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="overline" color="goldText">
          {t("awards.newBadges", { count })}
        </AppText>
        <AppText variant={count === 1 ? "sheetTitle" : "section"}>
          {badges.map(({ name }) => name).join(", ")}
        </AppText>
        <AppText variant="secondary" color="muted">
          {t(isEarned ? "awards.card.earned" : "awards.card.preview", {
            count,
          })}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "stretch",
    gap: SPACING.md,
    padding: SPACING.md,
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
  artworks: { flexDirection: "row" },
  // With `flexShrink` too, Yoga would ignore the basis and never wrap the text below the artwork.
  text: { flexGrow: 1, flexBasis: 150, gap: SPACING.xxs },
}));
