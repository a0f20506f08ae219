import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useRides } from "@/hooks/history/use-rides";
import { formatTimer } from "@/lib/format/durations";
import {
  formatDistance,
  formatSpeed,
  type Units,
} from "@/lib/format/measurements";
import {
  findPersonalBests,
  type RecordField,
} from "@/lib/history/personal-bests";

function formatRecord(field: RecordField, value: number, units: Units): string {
  switch (field) {
    case "distance_m":
      return formatDistance(value, units).text;
    case "moving_seconds":
      return formatTimer(value);
    case "avg_speed_kmh":
      return formatSpeed(value, units).text;
  }
}

interface BestsCardProps {
  rideId: string;
}

/** Renders nothing unless the ride holds a personal best. */
export function BestsCard({ rideId }: BestsCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const rides = useRides();
  const bests = useMemo(
    () => findPersonalBests(rides).filter((best) => best.rideId === rideId),
    [rides, rideId],
  );
  if (bests.length === 0) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t("history.bests.title", { count: bests.length })}
      />
      {bests.map(({ field, value, nextBestValue }) => (
        <View key={field} accessible style={styles.row}>
          <IconTile icon="trophy" />
          <View style={styles.texts}>
            <AppText weight="bold">{t(`history.bests.${field}`)}</AppText>
            <AppText variant="secondary" color="muted">
              {t("history.bests.comparison", {
                value: formatRecord(field, value, units),
                nextBest: formatRecord(field, nextBestValue, units),
              })}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.cardGap },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
