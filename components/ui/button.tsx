import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { type ColorName, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "text", background: "card", border: "border" },
  tonal: { foreground: "text", background: "inset" },
  text: { foreground: "accent" },
  destructive: { foreground: "onError", background: "error" },
  destructiveSecondary: {
    foreground: "error",
    background: "card",
    border: "border",
  },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isPill?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return variant === "text"
    ? { foreground: "muted" }
    : { foreground: "muted", background: "inset" };
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isPill = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background, border } = getButtonColors(
    variant,
    isDisabled,
  );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isPill && styles.pill,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  pill: { borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
