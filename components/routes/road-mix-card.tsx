import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Tag } from "@/components/ui/tag";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useTheme } from "@/hooks/use-theme";
import type { RouteOption } from "@/lib/api/types";
import { formatShortDistance } from "@/lib/format/measurements";
import { calculateRoadMix, ROAD_COLORS } from "@/lib/routes/road-mix";

import { RoadBar } from "./road-bar";

interface RoadMixCardProps {
  option: RouteOption;
  isSuited: boolean;
}

export function RoadMixCard({ option, isSuited }: RoadMixCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();

  return (
    <Card style={styles.card}>
      <SectionHeader title={t("routes.details.roadMix")}>
        {isSuited && (
          <Tag tone="solid" icon="check-bold" label={t("routes.suitsYou")} />
        )}
      </SectionHeader>
      <RoadBar option={option} height={10} />
      <View style={styles.legend}>
        {calculateRoadMix(option).map(({ roadType, distanceMeters }) => (
          <View key={roadType} accessible style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[ROAD_COLORS[roadType]] },
              ]}
            />
            <AppText variant="secondary" color="muted" style={styles.name}>
              {t(`routes.roadType.${roadType}`)}
            </AppText>
            <AppText variant="secondary" weight="bold">
              {formatShortDistance(distanceMeters, units).text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  legend: { gap: SPACING.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
});
