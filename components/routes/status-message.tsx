import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

interface StatusMessageProps extends PropsWithChildren {
  graphic: ReactNode;
  title: string;
  message: string;
}

/** The progress or failure of a search, small enough to leave the map in view. */
export function StatusMessage({
  graphic,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <View style={styles.graphic}>{graphic}</View>
      <View style={styles.texts}>
        <AppText role="heading" variant="row" weight="bold">
          {title}
        </AppText>
        <AppText variant="secondary" color="muted">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  graphic: { marginTop: SPACING.xxs },
  texts: { flex: 1 },
});
