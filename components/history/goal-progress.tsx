import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CompletionStatus } from "@/components/ui/completion-status";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { TextLink } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useProfile, useUnits } from "@/hooks/account/use-profile";
import { formatDistance, formatShortDistance } from "@/lib/format/measurements";
import { formatCompactDistance } from "@/lib/history/compact-distance";

interface GoalProgressProps {
  distanceMeters: number;
  onEditGoal: () => void;
}

export function GoalProgress({
  distanceMeters,
  onEditGoal,
}: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const goalMeters = useProfile().weekly_goal_m;
  const distance = formatDistance(distanceMeters, units);

  if (!goalMeters) {
    return (
      <View style={styles.column}>
        <Figure variant="figureLarge" {...distance} />
        <TextLink label={t("history.week.setGoal")} onPress={onEditGoal} />
      </View>
    );
  }

  const goal = formatCompactDistance(goalMeters, units).text;
  const progress = t("history.week.progress", {
    distance: distance.text,
    goal,
  });
  const isReached = distanceMeters >= goalMeters;
  const remaining = formatShortDistance(goalMeters - distanceMeters, units);
  const status = isReached
    ? t("history.week.goalReached")
    : t("history.week.remaining", { distance: remaining.text });

  return (
    <Touchable
      aria-label={[progress, status, t("history.week.changeGoal")].join(". ")}
      onPress={onEditGoal}
      style={styles.column}
    >
      <View style={styles.figureRow}>
        <Figure variant="figureLarge" value={distance.value} />
        <AppText variant="secondary" weight="semibold" color="muted">
          {t("history.week.ofGoal", { goal })}
        </AppText>
      </View>
      <ProgressBar fraction={distanceMeters / goalMeters} label={progress} />
      <StatusRow status={status} isReached={isReached} />
    </Touchable>
  );
}

interface StatusRowProps {
  status: string;
  isReached: boolean;
}

function StatusRow({ status, isReached }: StatusRowProps): ReactNode {
  return (
    <View style={styles.statusRow}>
      <CompletionStatus
        text={status}
        isComplete={isReached}
        style={styles.status}
      />
      <Icon name="pencil" size={16} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: "100%", gap: SPACING.xs },
  figureRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.xs,
  },
  statusRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  status: { flexGrow: 1, flexShrink: 1 },
});
