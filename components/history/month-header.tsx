import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { formatDistance } from "@/lib/format/measurements";
import type { RideMonth } from "@/lib/history/months";
import { calculateRideTotals } from "@/lib/history/ride-totals";

interface MonthHeaderProps {
  month: RideMonth;
}

export function MonthHeader({ month }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { rideCount, distanceMeters } = calculateRideTotals(month.rides);
  const distance = formatDistance(distanceMeters, useUnits()).text;

  return (
    <View style={styles.header}>
      <SectionHeader
        title={format(month.startMs, "MMMM yyyy")}
        detail={t("history.month.detail", { count: rideCount, distance })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.cardGap },
});
