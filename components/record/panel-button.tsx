import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { SIZE, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

export interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

/** A compact button inside a panel on the map. */
export function PanelButton({
  label,
  onPress,
  isPrimary = false,
}: PanelButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <AppText
        variant="mapDetail"
        weight="bold"
        align="center"
        color={isPrimary ? "onAccent" : "text"}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: SPACING.card,
    borderRadius: SIZE.touchTarget / 2,
    backgroundColor: colors.inset,
  },
  primary: { backgroundColor: colors.accent },
}));
