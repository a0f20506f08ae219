import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import type { Tone } from "@/components/ui/tone";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";

const TILE_SIZE = 36;
export const ROW_TEXT_INDENT = SPACING.card + TILE_SIZE + SPACING.md;

interface SettingsRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  label: string;
  hint?: string;
  /** Shown beside the label, or below it when large text does not fit. */
  value?: ReactNode;
  onPress?: () => void;
}

/** A row of a `SettingsGroup`. `children` are controls below its text. */
export function SettingsRow({
  icon,
  tone,
  label,
  hint,
  value,
  onPress,
  children,
}: SettingsRowProps): ReactNode {
  const content = (
    <View style={styles.content}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText variant="row">{label}</AppText>
          {value}
        </View>
        {hint !== undefined && (
          <AppText variant="secondary" color="muted">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.row}>
        {content}
        <Icon name="chevron-right" color="muted" />
      </Touchable>
    );
  }
  return (
    <View>
      <View style={styles.row}>{content}</View>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1, justifyContent: "center" },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  controls: {
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingLeft: ROW_TEXT_INDENT,
    paddingRight: SPACING.card,
    paddingBottom: SPACING.card,
  },
});
