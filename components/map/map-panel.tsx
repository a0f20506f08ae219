import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { OverlayTheme } from "@/components/ui/app-theme";
import { Card } from "@/components/ui/card";
import { OVERLAY_SHADOW } from "@/constants/theme";

/** A dark card that floats on the map. Its children get the overlay theme. */
export function MapPanel({
  style,
  ...cardProps
}: ComponentProps<typeof Card>): ReactNode {
  return (
    <OverlayTheme>
      <Card style={[styles.panel, style]} {...cardProps} />
    </OverlayTheme>
  );
}

const styles = StyleSheet.create({
  panel: { boxShadow: OVERLAY_SHADOW },
});
