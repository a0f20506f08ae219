import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Tag } from "@/components/ui/tag";
import { SPACING } from "@/constants/theme";
import type { WeekSummary } from "@/lib/history/weeks";

import { DayBars } from "./day-bars";
import { GoalProgress } from "./goal-progress";

interface WeekCardProps {
  week: WeekSummary;
  onEditGoal: () => void;
}

export function WeekCard({ week, onEditGoal }: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const hasStreak = week.streakWeekCount > 0;

  return (
    <Card style={styles.card}>
      <SectionHeader title={t("history.week.title")}>
        {hasStreak && (
          <Tag
            tone="warning"
            icon="lightning-bolt"
            label={t("history.week.streak", { count: week.streakWeekCount })}
          />
        )}
      </SectionHeader>
      <View style={styles.row}>
        <GoalProgress
          distanceMeters={week.distanceMeters}
          onEditGoal={onEditGoal}
        />
        <DayBars days={week.days} />
      </View>
      {hasStreak && week.rideCount === 0 && (
        <AppText variant="secondary" weight="semibold" color="warning">
          {t("history.week.keepStreak")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    gap: SPACING.lg,
  },
});
