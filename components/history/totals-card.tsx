import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { createStylesHook } from "@/hooks/use-theme";
import {
  formatCalories,
  formatCo2,
  formatDistance,
  formatNumber,
} from "@/lib/format/measurements";
import type { RideTotals } from "@/lib/history/ride-totals";

interface TotalsCardProps {
  totals: RideTotals;
}

export function TotalsCard({ totals }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  // Figures that do not fit in one row form a two-by-two grid.
  const [hasWrapped, setHasWrapped] = useState(false);
  const figures = [
    {
      value: formatNumber(totals.rideCount),
      unit: t("history.totals.rides", { count: totals.rideCount }),
    },
    formatDistance(totals.distanceMeters, units),
    formatCalories(totals.kilocalories),
    { ...formatCo2(totals.co2SavedGrams), unit: t("history.totals.co2Saved") },
  ];
  const title = t("history.totals.title");
  const description = figures.map(({ value, unit }) => `${value} ${unit}`);

  return (
    <Card
      accessible
      aria-label={`${title}: ${description.join(", ")}`}
      style={styles.card}
    >
      <AppText variant="overline" color="onFeatureMuted">
        {title}
      </AppText>
      <View style={styles.row}>
        {figures.map(({ value, unit }, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) => {
              if (nativeEvent.layout.y > 0) setHasWrapped(true);
            }}
            style={[
              hasWrapped ? styles.gridCell : styles.rowCell,
              (hasWrapped ? index % 2 : index) > 0 && styles.dividedCell,
            ]}
          >
            <AppText variant="figure" color="onFeature">
              {value}
            </AppText>
            <AppText variant="label" color="onFeatureMuted">
              {unit}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    borderColor: colors.featureCard,
    backgroundColor: colors.featureCard,
  },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  rowCell: { flexGrow: 1 },
  gridCell: { flexGrow: 1, flexBasis: "40%", maxWidth: "48%" },
  dividedCell: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.featureTrack,
  },
}));
