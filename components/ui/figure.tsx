import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./app-text";

const UNIT_VARIANTS = {
  figure: "unit",
  figureLarge: "body",
  speed: "row",
} as const;

export interface FigureProps {
  value: string;
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
  align?: "center" | "right";
}

/** A number with its smaller unit on the same baseline. */
export function Figure({
  value,
  unit,
  variant = "figure",
  align,
}: FigureProps): ReactNode {
  return (
    <AppText variant={variant} align={align}>
      {value}
      {unit !== undefined && (
        <AppText
          variant={UNIT_VARIANTS[variant]}
          weight="semibold"
          color="muted"
          style={styles.unit}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android applies a nested text's line height to the whole line, which would clip the number.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
