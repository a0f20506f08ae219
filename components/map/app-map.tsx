import { useIsFocused } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAppCore } from "@/hooks/use-app-core";
import { type Services, useServices } from "@/hooks/use-services";
import { createStylesHook, useTheme } from "@/hooks/use-theme";
import type { MapSize, MapViewProps } from "@/lib/map/map-view-props";

import { MarkerArtwork } from "./marker-artwork";

type AppMapProps = Omit<MapViewProps, "theme" | "size" | "MarkerArtwork">;

interface PausableMapProps extends MapViewProps, Pick<Services, "MapView"> {
  isPaused: boolean;
}

/** Ignores new props while paused. Android would otherwise queue every update of a ride until the screen is on. */
const PausableMap = memo(
  function PausableMap({
    MapView,
    isPaused,
    ...mapProps
  }: PausableMapProps): ReactNode {
    return <MapView {...mapProps} />;
  },
  (previous, next) => next.isPaused || shallow(previous, next),
);

/** Fills its parent with the host's map and the data credit. It redraws only when a prop changes identity. */
export const AppMap = memo(function AppMap(mapProps: AppMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const theme = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isForeground = useStore(
    useAppCore().deviceStatus,
    (status) => status.isForeground,
  );
  const [size, setSize] = useState<MapSize | null>(null);
  const creditBottom =
    mapProps.padding.bottom + (MapView.logoHeight ?? 0) + SPACING.xs;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        !mapProps.isInteractive && styles.nonInteractive,
      ]}
      onLayout={handleLayout}
    >
      <PausableMap
        {...mapProps}
        MapView={MapView}
        MarkerArtwork={MarkerArtwork}
        isPaused={!isFocused || !isForeground}
        size={size}
        theme={theme}
      />
      <View style={[styles.credit, { bottom: creditBottom }]}>
        <AppText variant="mapCredit" color="muted">
          {t("common.map.credit")}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  map: { backgroundColor: colors.mapBackground },
  nonInteractive: { pointerEvents: "none" },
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
