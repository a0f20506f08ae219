import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/theme";
import {
  FONT_FAMILIES,
  type FontWeight,
  TYPE_STYLES,
  type TypeStyle,
  type TypeVariant,
} from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const {
    weight: variantWeight,
    maxScale,
    ...metrics
  }: TypeStyle = TYPE_STYLES[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        metrics,
        { color: colors[color], fontFamily, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
