import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RideFigures } from "@/components/rides/ride-figures";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { MetricRow } from "@/components/ui/metric-row";
import { SPACING } from "@/constants/theme";
import { formatTime } from "@/lib/format/dates";
import { formatTimer } from "@/lib/format/durations";
import { getElapsedSeconds } from "@/lib/history/ride-timing";
import type { RideSummary } from "@/lib/rides/ride-types";

interface FiguresCardProps {
  ride: RideSummary;
}

export function FiguresCard({ ride }: FiguresCardProps): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = getElapsedSeconds(ride);
  const [endTime, dayPeriod] = formatTime(ride.ended_at).split(" ");

  return (
    <Card style={styles.card}>
      <RideFigures ride={ride} />
      <Divider />
      <MetricRow
        metrics={[
          {
            label: t("history.detail.stopped"),
            value: formatTimer(elapsedSeconds - ride.moving_seconds),
          },
          {
            label: t("common.metrics.elapsedTime"),
            value: formatTimer(elapsedSeconds),
          },
          {
            label: t("history.detail.finished"),
            value: endTime!,
            unit: dayPeriod,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.cardGap,
    paddingHorizontal: 0,
    paddingVertical: SPACING.cardGap,
  },
});
