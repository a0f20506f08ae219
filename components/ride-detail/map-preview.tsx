import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { MapButton } from "@/components/map/map-button";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import type { RideTrackState } from "@/hooks/use-ride-track";
import { createStylesHook, useTheme } from "@/hooks/use-theme";

import { RideMap } from "./ride-map";

interface MapPreviewProps extends RideTrackState {
  /** Excludes the part behind the rounded corners of the body. */
  height: number;
  onExpand: () => void;
}

export function MapPreview({
  savedRide,
  isMissing,
  height,
  onExpand,
}: MapPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.frame, { height: height + RADIUS.sheet }]}>
      {isMissing && <Icon name="map-marker-off" size={44} color="muted" />}
      {!isMissing && !savedRide && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.accent}
        />
      )}
      {savedRide && (
        <>
          <RideMap
            track={savedRide}
            bottomPadding={RADIUS.sheet}
            isInteractive={false}
          />
          <MapButton
            icon="arrow-expand"
            label={t("history.detail.expandMap")}
            onPress={onExpand}
            style={styles.expandButton}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: -RADIUS.sheet,
    backgroundColor: colors.mapBackground,
  },
  // Clears the map provider's legal link.
  expandButton: {
    position: "absolute",
    right: SPACING.lg,
    bottom: RADIUS.sheet + SPACING.xxxl,
  },
}));
