import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { TextLink } from "@/components/ui/text-link";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { formatSpeed } from "@/lib/format/measurements";
import type { RideTiming } from "@/lib/history/ride-timing";
import { calculateSplits } from "@/lib/history/splits";

import { SplitRow } from "./split-row";

const INITIAL_ROW_COUNT = 5;
// A day-long ride has hundreds of splits, which are too slow to mount at once.
const PAGE_ROW_COUNT = 60;

interface SplitsCardProps {
  timing: RideTiming;
}

export function SplitsCard({ timing }: SplitsCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const splits = useMemo(() => calculateSplits(timing, units), [timing, units]);
  const fastestKmh = splits.reduce(
    (maximum, split) => Math.max(maximum, split.speedKmh),
    0,
  );
  const nextRowCount = rowCount + PAGE_ROW_COUNT;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t("history.splits.title")}
        detail={t("history.splits.fastest", {
          speed: formatSpeed(fastestKmh, units).text,
        })}
      />
      {splits.slice(0, rowCount).map((split) => (
        <SplitRow
          key={split.endMeters}
          split={split}
          fastestKmh={fastestKmh}
          units={units}
        />
      ))}
      {rowCount < splits.length && (
        <View style={styles.footer}>
          <TextLink
            icon="chevron-down"
            label={
              nextRowCount < splits.length
                ? t("history.splits.showMore")
                : t("history.splits.showAll", { count: splits.length })
            }
            onPress={() => setRowCount(nextRowCount)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  // The link's touch target already has space around its text.
  footer: { alignItems: "center", marginVertical: -SPACING.sm },
});
