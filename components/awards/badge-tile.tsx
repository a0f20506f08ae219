import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { BadgeEntry } from "@/lib/badges/badge-collection";
import { formatDate } from "@/lib/format/dates";

import { BadgeArtwork } from "./badge-artwork";

const ARTWORK_SIZE = 78;

interface BadgeTileProps {
  entry: BadgeEntry;
  width: number;
  onPress: () => void;
}

export function BadgeTile({
  entry,
  width,
  onPress,
}: BadgeTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = entry.badge;
  const isLocked = entry.status === "locked";
  const caption = isLocked ? entry.progress.text : formatDate(entry.earnedAt);
  const label = isLocked
    ? t("awards.lockedLabel", { name, progress: entry.progress.spokenText })
    : t("awards.earnedLabel", { name, date: caption });

  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isLocked && styles.lockedTile, { width }]}
    >
      <BadgeArtwork
        badge={entry.badge}
        size={ARTWORK_SIZE}
        isLocked={isLocked}
      />
      <AppText
        variant="secondary"
        weight="bold"
        color={isLocked ? "muted" : "text"}
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        variant="label"
        weight="medium"
        color="muted"
        align="center"
        style={styles.caption}
      >
        {isLocked && (
          <>
            <Icon name="lock" size={12} color="muted" />{" "}
          </>
        )}
        {caption}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.cardGap,
  },
  lockedTile: { backgroundColor: colors.page },
  name: { alignSelf: "stretch", marginTop: SPACING.xs },
  caption: { alignSelf: "stretch" },
}));
