import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./app-text";

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  /** Muted text at the end of the row. Pass a link or a tag as `children`. */
  detail?: string;
}

export function SectionHeader({
  title,
  detail,
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" weight="semibold" color="muted">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
