import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { useIsCompact } from "@/hooks/use-is-compact";
import { createStylesHook } from "@/hooks/use-theme";
import type { RouteOption } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/durations";
import { formatDistance } from "@/lib/format/measurements";
import {
  describeClimb,
  describeOption,
  joinDetails,
  listCardWarnings,
} from "@/lib/routes/route-text";

import { RoadBar } from "./road-bar";

interface RouteCardProps extends Pick<ViewProps, "onLayout"> {
  option: RouteOption;
  isSelected: boolean;
  isSuited: boolean;
  onPress: () => void;
}

export function RouteCard({
  option,
  isSelected,
  isSuited,
  ...cardProps
}: RouteCardProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const isCompact = useIsCompact();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={describeOption(option, units, isSuited)}
      style={[
        isCompact ? styles.compactCard : styles.card,
        isSelected && styles.selectedCard,
      ]}
      {...cardProps}
    >
      <View>
        <TitleRow option={option} isSelected={isSelected} />
        <FigureRow option={option} isSuited={isSuited} />
      </View>
      <RoadBar option={option} height={isCompact ? 4 : 6} />
      <WarningRow option={option} />
    </Card>
  );
}

function TitleRow({
  option,
  isSelected,
}: Pick<RouteCardProps, "option" | "isSelected">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();

  return (
    <View style={styles.row}>
      <AppText variant="section">{t(`routes.label.${option.label}`)}</AppText>
      <View style={styles.leading}>
        <Tag
          label={t(`common.ability.${option.suited_to}`)}
          tone={isSelected ? "solid" : "neutral"}
        />
      </View>
      <AppText
        variant={isCompact ? "section" : "sheetTitle"}
        color={isSelected ? "accent" : "text"}
      >
        {formatDuration(option.duration_s)}
      </AppText>
    </View>
  );
}

function FigureRow({
  option,
  isSuited,
}: Pick<RouteCardProps, "option" | "isSuited">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const climb = describeClimb(option, units);

  return (
    <View style={styles.row}>
      <AppText variant="secondary" weight="bold">
        {formatDistance(option.distance_m, units).text}
      </AppText>
      <View style={[styles.iconText, styles.leading]}>
        {climb !== null && (
          <>
            <Icon name="trending-up" size={15} color="muted" />
            <AppText variant="secondary" weight="semibold" color="muted">
              {climb}
            </AppText>
          </>
        )}
      </View>
      {isSuited && (
        <View style={styles.iconText}>
          <Icon name="check-circle" size={15} color="accent" />
          <AppText variant="secondary" weight="bold" color="accent">
            {t("routes.suitsYou")}
          </AppText>
        </View>
      )}
    </View>
  );
}

function WarningRow({ option }: Pick<RouteCardProps, "option">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxDistanceCount = useIsCompact() ? 1 : 2;
  const warnings = listCardWarnings(option, useUnits(), maxDistanceCount);
  const hasWarnings = warnings.length > 0;
  const color = hasWarnings ? "warning" : "accent";

  return (
    <View style={styles.iconText}>
      <Icon
        name={hasWarnings ? "alert" : "shield-check"}
        size={14}
        color={color}
      />
      <AppText variant="label" color={color} style={styles.warnings}>
        {hasWarnings ? joinDetails(warnings) : t("routes.noBusyRoads")}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.xs + 1, paddingVertical: SPACING.sm },
  compactCard: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.cardGap,
    paddingVertical: SPACING.xs,
  },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    // Thickens the border with no change of layout.
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  leading: { marginRight: "auto" },
  iconText: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  warnings: { flex: 1 },
}));
