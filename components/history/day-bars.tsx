import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { createStylesHook } from "@/hooks/use-theme";
import { formatDistance } from "@/lib/format/measurements";
import type { WeekDay } from "@/lib/history/weeks";

const BAR_HEIGHT = 60;
const BAR_RADIUS = 6;
const MIN_CHART_WIDTH = 110;

interface DayBarsProps {
  days: readonly WeekDay[];
}

export function DayBars({ days }: DayBarsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const longestMeters = Math.max(...days.map((day) => day.distanceMeters));
  const description = days
    .filter((day) => day.distanceMeters > 0)
    .map(
      ({ date, distanceMeters }) =>
        `${format(date, "EEEE")} ${formatDistance(distanceMeters, units).text}`,
    )
    .join(", ");

  return (
    <View
      accessible
      role="img"
      aria-label={description || t("history.week.noRides")}
      style={styles.chart}
    >
      {days.map(({ date, distanceMeters, isToday }) => (
        <View key={date.getDay()} style={styles.day}>
          <View style={styles.track}>
            {distanceMeters > 0 && (
              <View
                style={[
                  styles.bar,
                  { height: (BAR_HEIGHT * distanceMeters) / longestMeters },
                ]}
              />
            )}
          </View>
          <View style={[styles.label, isToday && styles.todayLabel]}>
            <AppText
              variant="tabLabel"
              weight={isToday ? "extrabold" : "semibold"}
              color={isToday ? "accent" : "muted"}
              align="center"
            >
              {format(date, "EEEEE")}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: {
    // With no basis, Yoga measures the bars at their widest, and wraps the chart on a narrow phone.
    flexBasis: MIN_CHART_WIDTH,
    flexGrow: 4,
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SPACING.xxs,
  },
  day: { flex: 1, maxWidth: 19, gap: SPACING.xs },
  track: {
    justifyContent: "flex-end",
    height: BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.inset,
  },
  bar: {
    minHeight: BAR_RADIUS,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.accent,
  },
  label: { paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
  todayLabel: { backgroundColor: colors.accentTint },
}));
