import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";

interface MapChipProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function MapChip({ icon, label, onPress }: MapChipProps): ReactNode {
  return (
    <MapPanel aria-label={label} onPress={onPress} style={styles.chip}>
      <Icon name={icon} size={20} color="accent" />
      <AppText weight="semibold">{label}</AppText>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
