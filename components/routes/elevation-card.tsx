import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { LineChart } from "@/components/ui/line-chart";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import type { RouteOption } from "@/lib/api/types";
import {
  formatDistance,
  formatElevation,
  METERS_PER_FOOT,
} from "@/lib/format/measurements";
import { describeClimb } from "@/lib/routes/route-text";

interface ElevationCardProps {
  option: RouteOption;
}

/** Renders nothing where the route has no elevation data. */
export function ElevationCard({ option }: ElevationCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const climb = describeClimb(option, units);
  const profile = option.elevation_profile;
  if (climb === null || profile.length < 2) return null;

  const metersPerUnit = units === "km" ? 1 : METERS_PER_FOOT;
  const elevations = profile.map(({ elevation_m }) => elevation_m);
  const length = formatDistance(option.distance_m, units);

  return (
    <Card style={styles.card}>
      <SectionHeader title={t("routes.details.elevation")} detail={climb} />
      <LineChart
        points={profile.map(({ distance_m, elevation_m }) => ({
          x: distance_m,
          y: elevation_m / metersPerUnit,
        }))}
        description={t("routes.details.elevationChart", {
          lowest: formatElevation(Math.min(...elevations), units).text,
          highest: formatElevation(Math.max(...elevations), units).text,
        })}
        startLabel={`0 ${length.unit}`}
        endLabel={length.text}
        formatYLabel={(y) => formatElevation(y * metersPerUnit, units).text}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
