import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { type Tone, TONE_COLORS } from "./tone";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="label"
        weight="bold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
    maxWidth: "100%",
    minHeight: SIZE.tag,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
