import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { type ColorName, SPACING } from "@/constants/theme";

import { PanelButton, type PanelButtonProps } from "./panel-button";

interface NoticeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  action?: PanelButtonProps;
}

/** A message that floats on the map. */
export function MapNotice(props: NoticeProps): ReactNode {
  return (
    <MapPanel>
      <NoticeContent {...props} />
    </MapPanel>
  );
}

/** The button moves below the text when they do not fit side by side. */
export function NoticeContent({
  icon,
  color,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="mapTitle" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.messageRow}>
        <AppText variant="mapDetail" style={styles.message}>
          {message}
        </AppText>
        {action && <PanelButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  messageRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  // Yoga ignores the basis of the only flexible child if it can also shrink.
  message: { flexGrow: 1, flexBasis: "50%" },
});
