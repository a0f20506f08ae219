import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { createStylesHook, useTheme } from "@/hooks/use-theme";
import type { MapSize, MapViewProps } from "@/lib/map/map-view-props";

import { MarkerArtwork } from "./marker-artwork";

/** Fills its parent with the host's map and the data credit. It redraws only when a prop changes identity. */
export const AppMap = memo(function AppMap(
  mapProps: Omit<MapViewProps, "theme" | "size" | "MarkerArtwork">,
): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const theme = useTheme();
  const styles = useStyles();
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]} onLayout={handleLayout}>
      <MapView
        theme={theme}
        size={size}
        MarkerArtwork={MarkerArtwork}
        {...mapProps}
      />
      <View
        style={[
          styles.credit,
          { bottom: mapProps.padding.bottom + SPACING.xs },
        ]}
      >
        <AppText variant="mapCredit" color="muted">
          {t("common.map.credit")}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  map: { backgroundColor: colors.mapBackground },
  credit: {
    position: "absolute",
    left: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
    pointerEvents: "none",
  },
}));
