import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RefreshFailureNotice } from "@/components/download/refresh-failure-notice";
import { AppText } from "@/components/ui/app-text";
import { OverlayTheme } from "@/components/ui/app-theme";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SIZE, SPACING } from "@/constants/theme";
import { useRider } from "@/hooks/account/use-rider";
import { useBadgeDefinitions } from "@/hooks/awards/use-badges";
import type { Badge } from "@/lib/api/types";
import type {
  BadgeCollection,
  LockedEntry,
} from "@/lib/badges/badge-collection";

import { FeatureCard } from "./feature-card";

interface AwardsHeaderProps {
  collection: BadgeCollection;
  onSelect: (badgeId: string) => void;
  onRetry: () => void;
}

/** What to do next: sign in, or work towards the nearest badge. */
export function AwardsHeader({
  collection,
  onSelect,
  onRetry,
}: AwardsHeaderProps): ReactNode {
  const isGuest = useRider() === null;
  const { hasFailed } = useBadgeDefinitions();
  const [nextEntry] = collection.locked;
  const [newestEntry] = collection.earned;

  return (
    <View style={styles.header}>
      {hasFailed && <RefreshFailureNotice subject="awards" onRetry={onRetry} />}
      {nextEntry && isGuest && <GuestInvitation badge={nextEntry.badge} />}
      {nextEntry && !isGuest && (
        <NextBadgeCard
          entry={nextEntry}
          onPress={() => onSelect(nextEntry.badge.id)}
        />
      )}
      {!nextEntry && newestEntry && <AllEarnedCard badge={newestEntry.badge} />}
    </View>
  );
}

function NextBadgeCard({
  entry: { badge, progress },
  onPress,
}: {
  entry: LockedEntry;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const label = t("awards.nextLabel", {
    name: badge.name,
    progress: progress.spokenText,
  });

  return (
    <FeatureCard
      isLocked
      badge={badge}
      overline={t("awards.nextBadge")}
      title={badge.name}
      action={{ label, onPress }}
    >
      <ProgressBar
        fraction={progress.fraction}
        label={progress.spokenText}
        color="gold"
        trackColor="featureTrack"
      />
      <View style={styles.figures}>
        <AppText variant="secondary" weight="bold" color="onFeature">
          {progress.text}
        </AppText>
        <AppText variant="secondary" weight="semibold" color="onFeatureMuted">
          {progress.hint}
        </AppText>
      </View>
    </FeatureCard>
  );
}

function GuestInvitation({ badge }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <FeatureCard
      badge={badge}
      overline={t("awards.guest.overline")}
      title={t("awards.guest.title")}
    >
      <OverlayTheme>
        <Button
          label={t("common.signIn")}
          onPress={() => router.navigate("/sign-in")}
          style={styles.signInButton}
        />
      </OverlayTheme>
    </FeatureCard>
  );
}

function AllEarnedCard({ badge }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard
      badge={badge}
      overline={t("awards.allEarned.overline")}
      title={t("awards.allEarned.title")}
    >
      <AppText variant="secondary" color="onFeatureMuted">
        {t("awards.allEarned.message")}
      </AppText>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingBottom: SPACING.sm },
  signInButton: { minHeight: SIZE.touchTarget, marginTop: SPACING.xs },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
