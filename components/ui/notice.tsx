import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { TextLink, type TextLinkProps } from "./text-link";
import { type Tone, TONE_COLORS } from "./tone";

interface NoticeProps {
  tone: Exclude<Tone, "solid">;
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<TextLinkProps, "label" | "onPress">;
}

/** A tinted message inside a screen that otherwise works: a warning, a failed save, or offline. */
export function Notice({
  tone,
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        action && styles.noticeWithAction,
        { backgroundColor: colors[background] },
        // The neutral tint is close to the page colour.
        tone === "neutral" && { borderWidth: 1, borderColor: colors.divider },
      ]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        <AppText weight="bold" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary">{message}</AppText>
        )}
        {action && <TextLink color={foreground} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
  },
  // The link's touch target already has space below its text.
  noticeWithAction: { paddingBottom: 0 },
  content: { flex: 1 },
});
