import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  icon?: IconName;
}

/** A small inline action, such as "See all". */
export function TextLink({
  label,
  onPress,
  color = "accent",
  icon = "chevron-right",
}: TextLinkProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText
        variant="secondary"
        weight="bold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center" },
  label: { flexShrink: 1 },
});
