import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { RADIUS } from "@/constants/theme";
import type { RideTrackState } from "@/hooks/history/use-ride-track";
import { createStylesHook, useTheme } from "@/hooks/use-theme";

import { RideMap } from "./ride-map";

interface MapPreviewProps extends RideTrackState {
  /** Excludes the part behind the rounded corners of the body. */
  height: number;
  /** Screen readers use the header's button for the same action. */
  onPress?: () => void;
}

export function MapPreview({
  savedRide,
  isMissing,
  height,
  onPress,
}: MapPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.frame, { height: height + RADIUS.sheet }]}
    >
      {isMissing && <Icon name="map-marker-off" size={44} color="muted" />}
      {!isMissing && !savedRide && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.accent}
        />
      )}
      {savedRide && (
        <RideMap
          track={savedRide}
          bottomPadding={RADIUS.sheet}
          isInteractive={false}
        />
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: -RADIUS.sheet,
    backgroundColor: colors.mapBackground,
  },
}));
