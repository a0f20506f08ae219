import type { ComponentPropsWithRef, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";

interface ScrollBodyProps extends ComponentPropsWithRef<typeof ScrollView> {
  /** Set when no tab bar or action bar is below, so that the content ends above the home indicator. */
  hasBottomInset?: boolean;
}

/** The scrolling content of a screen, with the page's gutters and the gap between cards. */
export function ScrollBody({
  hasBottomInset = false,
  contentContainerStyle,
  ...scrollProps
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.lg },
});
