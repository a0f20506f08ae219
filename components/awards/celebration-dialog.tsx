import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAnnounceBadges } from "@/hooks/awards/use-celebration";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { createStylesHook } from "@/hooks/use-theme";
import type { Badge } from "@/lib/api/types";

import { BadgeArtwork } from "./badge-artwork";
import { BadgeEntrance } from "./badge-entrance";
import { WattleBurst } from "./wattle-burst";

const BURST_SHARE_OF_WINDOW_HEIGHT = { single: 0.3, several: 0.25 };
const ARTWORK_SHARE_OF_BURST = 0.58;
const OTHER_ARTWORK_SIZE = 64;

interface CelebrationDialogProps {
  badges: readonly Badge[];
  onClose: () => void;
}

/** Covers the app with newly earned badges. It is not a Modal, so it cannot conflict with a sheet on iOS. */
export function CelebrationDialog({
  badges,
  onClose,
}: CelebrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [firstBadge, ...otherBadges] = badges;
  const title = t("awards.newBadges", { count: badges.length });
  useAnnounceBadges(badges);
  useHardwareBack(true, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={title}
      entering={FadeIn}
      onAccessibilityEscape={onClose}
      style={[
        styles.scrim,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText
            role="heading"
            variant="overline"
            color="goldText"
            align="center"
          >
            {title}
          </AppText>
          {firstBadge && (
            <FeaturedBadge
              badge={firstBadge}
              isOnlyBadge={badges.length === 1}
            />
          )}
          {otherBadges.length > 0 && <OtherBadges badges={otherBadges} />}
        </ScrollView>
        <Button
          label={t("awards.celebration.dismiss")}
          onPress={onClose}
          style={styles.button}
        />
      </View>
      <DoubleTapGuard />
    </Animated.View>
  );
}

function FeaturedBadge({
  badge,
  isOnlyBadge,
}: {
  badge: Badge;
  isOnlyBadge: boolean;
}): ReactNode {
  const styles = useStyles();
  const burstSize =
    useSafeAreaFrame().height *
    BURST_SHARE_OF_WINDOW_HEIGHT[isOnlyBadge ? "single" : "several"];

  return (
    <View accessible style={styles.featured}>
      <View style={[styles.burst, { width: burstSize, height: burstSize }]}>
        <WattleBurst />
        <BadgeEntrance index={0}>
          <BadgeArtwork
            badge={badge}
            size={burstSize * ARTWORK_SHARE_OF_BURST}
          />
        </BadgeEntrance>
      </View>
      <AppText variant="pageTitle" align="center">
        {badge.name}
      </AppText>
      <AppText color="muted" align="center">
        {badge.description}
      </AppText>
    </View>
  );
}

function OtherBadges({ badges }: { badges: readonly Badge[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.others}>
      {badges.map((badge, index) => (
        <View key={badge.id} accessible style={styles.other}>
          <BadgeEntrance index={index + 1}>
            <BadgeArtwork badge={badge} size={OTHER_ARTWORK_SIZE} />
          </BadgeEntrance>
          <AppText variant="secondary" weight="bold" align="center">
            {badge.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    marginVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  content: {
    gap: SPACING.md,
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
  },
  featured: { gap: SPACING.xs },
  burst: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  others: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    gap: SPACING.sm,
    padding: SPACING.cardGap,
    borderRadius: RADIUS.card,
    backgroundColor: colors.goldTint,
  },
  other: {
    alignItems: "center",
    gap: SPACING.xxs,
    minWidth: 88,
    maxWidth: "100%",
  },
  button: { margin: SPACING.xl },
}));
