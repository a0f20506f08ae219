import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { LineChart } from "@/components/ui/line-chart";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import {
  formatDistance,
  formatNumber,
  formatSpeed,
  METERS_PER_UNIT,
} from "@/lib/format/measurements";
import { formatCompactDistance } from "@/lib/history/compact-distance";
import type { RideTiming } from "@/lib/history/ride-timing";
import {
  calculateSpeedSeries,
  calculateTopSpeedKmh,
} from "@/lib/history/speed-series";

interface SpeedCardProps {
  timing: RideTiming;
}

export function SpeedCard({ timing }: SpeedCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const topSpeedKmh = useMemo(() => calculateTopSpeedKmh(timing), [timing]);
  const speed = formatSpeed(topSpeedKmh, units).text;
  const points = calculateSpeedSeries(timing).map((sample) => ({
    x: sample.offsetMeters,
    y: (sample.speedKmh * METERS_PER_UNIT.km) / METERS_PER_UNIT[units],
  }));

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t("history.speed.title")}
        detail={t("history.speed.top", { speed })}
      />
      <LineChart
        points={points}
        description={t("history.speed.description", { speed })}
        startLabel={formatCompactDistance(0, units).text}
        endLabel={formatDistance(timing.distanceMeters, units).text}
        formatYLabel={formatNumber}
        hasZeroBaseline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
