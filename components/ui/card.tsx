import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

import { Touchable } from "./touchable";

interface CardProps extends ViewProps {
  /** Makes the whole card one control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  if (onPress)
    return (
      <Touchable
        onPress={() => onPress()}
        style={[styles.card, style]}
        {...viewProps}
      />
    );
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
}));
