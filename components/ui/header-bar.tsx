import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACING } from "@/constants/theme";

/** The row below the status bar that holds a screen's title and buttons. */
export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
