import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { type ColorName, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { PanelButton, type PanelButtonProps } from "./panel-button";

export interface MapNoticeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  action?: PanelButtonProps;
}

/** A message that floats on the map. Its button moves below the text when they do not fit side by side. */
export function MapNotice({
  icon,
  color,
  title,
  message,
  action,
}: MapNoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <MapPanel style={styles.panel}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={20} color={color} />
        <AppText weight="bold" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.messageRow}>
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
        {action && <PanelButton {...action} />}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingVertical: SPACING.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  messageRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
});
