import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { OverlayTheme } from "@/components/ui/app-theme";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { OVERLAY_SHADOW } from "@/constants/theme";

/** A round button that floats on the map. */
export function MapButton({
  style,
  ...buttonProps
}: Omit<IconButtonProps, "variant">): ReactNode {
  return (
    <OverlayTheme>
      <IconButton style={[styles.button, style]} {...buttonProps} />
    </OverlayTheme>
  );
}

const styles = StyleSheet.create({
  button: { boxShadow: OVERLAY_SHADOW },
});
