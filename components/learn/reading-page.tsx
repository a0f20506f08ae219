import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollBody } from "@/components/ui/scroll-body";
import { SPACING } from "@/constants/theme";

/** The scrolling body of a card, question or result. */
export function ReadingPage(
  props: ComponentProps<typeof ScrollBody>,
): ReactNode {
  return (
    <ScrollBody
      persistentScrollbar
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
});
