import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { Tag } from "@/components/ui/tag";
import { type ColorName, SPACING } from "@/constants/theme";
import type { Measurement } from "@/lib/format/measurements";

interface ImpactCardProps {
  icon: IconName;
  color: ColorName;
  label: string;
  measurement: Measurement;
  tagLabel?: string;
  infoButton?: Pick<IconButtonProps, "label" | "onPress">;
}

export function ImpactCard({
  icon,
  color,
  label,
  measurement,
  tagLabel,
  infoButton,
}: ImpactCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={[label, measurement.text, tagLabel].join(" ").trim()}
      >
        <View style={styles.labelRow}>
          <Icon name={icon} size={18} color={color} />
          <AppText variant="secondary" weight="bold" color={color}>
            {label}
          </AppText>
        </View>
        <View style={styles.figureRow}>
          <Figure
            variant="figureLarge"
            value={measurement.value}
            unit={measurement.unit}
          />
          {tagLabel !== undefined && <Tag label={tagLabel} />}
        </View>
      </View>
      {infoButton && (
        <IconButton
          icon="information-outline"
          variant="plain"
          color={color}
          style={styles.infoButton}
          {...infoButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: "48%", paddingVertical: SPACING.md },
  labelRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginBottom: SPACING.xxs,
    marginRight: SPACING.xl,
  },
  figureRow: { alignItems: "flex-start" },
  infoButton: { position: "absolute", top: 0, right: 0 },
});
