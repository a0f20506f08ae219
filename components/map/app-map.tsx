import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { createStylesHook, useTheme } from "@/hooks/use-theme";
import type { MapViewProps } from "@/lib/map/map-view-props";

/** Fills its parent with the host's map and the data credit. It redraws only when a prop changes identity. */
export const AppMap = memo(function AppMap(
  mapProps: Omit<MapViewProps, "theme">,
): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const theme = useTheme();
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <MapView theme={theme} {...mapProps} />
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
