import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import type { ProviderButtonProps } from "@/lib/account/platform-sign-in";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** Has the size and colours of Apple's native button. */
export function FakeProviderButton({
  scheme,
  onPress,
}: ProviderButtonProps): ReactNode {
  const backgroundColor = scheme === "dark" ? "white" : "black";
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name="apple" color="card" />
      <AppText
        variant="button"
        color="card"
        align="center"
        style={styles.label}
      >
        Continue with Apple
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
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
