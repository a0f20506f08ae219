import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { RADIUS, SPACING } from "@/constants/theme";
import { useBadgeInputs } from "@/hooks/awards/use-badges";
import { useOpenRecord } from "@/hooks/record/use-open-record";
import { useIsCompact } from "@/hooks/use-is-compact";
import { createStylesHook } from "@/hooks/use-theme";
import type { Badge } from "@/lib/api/types";
import {
  type BadgeCollection,
  type BadgeEntry,
  findLessonForBadge,
  isLearningBadge,
  listLadderSteps,
} from "@/lib/badges/badge-collection";
import { formatDate } from "@/lib/format/dates";

import { BadgeArtwork } from "./badge-artwork";
import { BadgeLadder } from "./badge-ladder";
import { ProgressRing } from "./progress-ring";

const REGULAR_RING_SIZE = 172;
const COMPACT_RING_SIZE = 96;
const ARTWORK_SHARE_OF_RING = 0.7;

interface BadgeSheetProps {
  entry: BadgeEntry;
  collection: BadgeCollection;
  onSelect: (badgeId: string) => void;
  onClose: () => void;
}

export function BadgeSheet({
  entry,
  collection,
  onSelect,
  onClose,
}: BadgeSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ringSize = useIsCompact() ? COMPACT_RING_SIZE : REGULAR_RING_SIZE;
  const { badge } = entry;
  const isLocked = entry.status === "locked";
  const steps = listLadderSteps(collection, badge);

  return (
    <Sheet
      title={t([
        `awards.criteria.${badge.criterion_type}`,
        "awards.criteria.unknown",
      ])}
      onClose={onClose}
    >
      <ProgressRing
        fraction={isLocked ? entry.progress.fraction : 1}
        size={ringSize}
      >
        <BadgeArtwork
          key={badge.id}
          badge={badge}
          size={ringSize * ARTWORK_SHARE_OF_RING}
          isLocked={isLocked}
        />
      </ProgressRing>
      <View style={styles.text}>
        <AppText role="heading" variant="pageTitle" align="center">
          {badge.name}
        </AppText>
        <AppText color="muted" align="center">
          {badge.description}
        </AppText>
      </View>
      <StatusPill entry={entry} />
      {steps.length > 1 && (
        <BadgeLadder steps={steps} selectedId={badge.id} onSelect={onSelect} />
      )}
      <NextStepButton badge={badge} onLeave={onClose} />
    </Sheet>
  );
}

function StatusPill({ entry }: { entry: BadgeEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  if (entry.status === "earned") {
    return (
      <View style={styles.pill}>
        <Icon name="check-decagram" size={20} color="goldText" />
        <AppText variant="section" align="center">
          {t("awards.sheet.earnedOn", { date: formatDate(entry.earnedAt) })}
        </AppText>
      </View>
    );
  }

  const { text, spokenText, hint } = entry.progress;
  return (
    <View style={styles.pill}>
      <AppText aria-label={spokenText} variant="sheetTitle">
        {text}
      </AppText>
      {hint !== null && (
        <AppText weight="semibold" color="goldText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Opens Record, or the next lesson that counts towards `badge`. */
function NextStepButton({
  badge,
  onLeave,
}: {
  badge: Badge;
  onLeave: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openRecord = useOpenRecord();
  const lesson = findLessonForBadge(badge, useBadgeInputs());
  const isLearning = isLearningBadge(badge);

  function openNextStep(): void {
    onLeave();
    if (!isLearning) openRecord();
    else if (!lesson) router.navigate("/learn");
    else
      router.navigate({ pathname: "/lessons/[id]", params: { id: lesson.id } });
  }

  return (
    <Button
      icon={isLearning ? "school" : "radiobox-marked"}
      label={t(
        isLearning ? "awards.sheet.openLesson" : "awards.sheet.recordRide",
      )}
      onPress={openNextStep}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { gap: SPACING.xs },
  pill: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    columnGap: SPACING.cardGap,
    maxWidth: "100%",
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.cardGap,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.goldTint,
  },
}));
