import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { type ColorName, RADIUS, SIZE } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: "outlined" | "plain";
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = "outlined",
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === "outlined" && styles.outlined, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
