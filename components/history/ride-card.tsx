import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { type ColorName, SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useRideTags } from "@/hooks/history/use-ride-tags";
import { formatShortRideStart } from "@/lib/format/dates";
import { formatDuration } from "@/lib/format/durations";
import {
  formatCalories,
  formatCo2,
  formatDistance,
} from "@/lib/format/measurements";
import type { RecordField } from "@/lib/history/personal-bests";
import type { RideSummary } from "@/lib/rides/ride-types";

import { TrackThumbnail } from "./track-thumbnail";

const NO_BREAK_SPACE = "\u00a0";

interface RideCardProps {
  ride: RideSummary;
  /** A personal best that the ride holds. */
  recordField: RecordField | undefined;
  todayMs: number;
}

export const RideCard = memo(function RideCard({
  ride,
  recordField,
  todayMs,
}: RideCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const tags = useRideTags(ride.id, recordField);
  const duration = formatDuration(ride.moving_seconds).replaceAll(
    " ",
    NO_BREAK_SPACE,
  );
  const times = `${formatShortRideStart(ride.started_at, todayMs)} · ${duration}`;
  const distance = formatDistance(ride.distance_m, useUnits()).text;
  const calories = formatCalories(ride.kcal).text;
  const co2 = formatCo2(ride.co2_saved_g).text;
  const labelParts = [ride.title, times, distance, calories].concat(
    `${co2} ${t("common.metrics.co2Saved")}`,
    tags.map((tag) => tag.label),
  );

  return (
    <Card
      aria-label={labelParts.join(", ")}
      onPress={() => router.navigate(`/rides/${ride.id}`)}
      style={styles.card}
    >
      <TrackThumbnail outline={ride.outline} />
      <View style={styles.content}>
        <TitleRow title={ride.title} />
        <AppText variant="secondary" color="muted">
          {times}
        </AppText>
        <View style={styles.wrappingRow}>
          <AppText weight="extrabold">{distance}</AppText>
          <IconFigure icon="fire" color="warning" text={calories} />
          <IconFigure icon="leaf" color="accent" text={co2} />
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      </View>
    </Card>
  );
});

function TitleRow({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.titleRow}>
      <AppText
        variant="row"
        weight="bold"
        numberOfLines={2}
        style={styles.content}
      >
        {title}
      </AppText>
      <Icon name="chevron-right" color="muted" />
    </View>
  );
}

interface IconFigureProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

function IconFigure({ icon, color, text }: IconFigureProps): ReactNode {
  return (
    <View style={styles.iconFigure}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondary" weight="semibold" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    marginBottom: SPACING.cardGap,
  },
  content: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    marginRight: -SPACING.xs,
    marginVertical: SPACING.xxs,
  },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  iconFigure: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
});
