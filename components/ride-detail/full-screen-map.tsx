import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapButton } from "@/components/map/map-button";
import { StatusBarScrim } from "@/components/map/status-bar-scrim";
import { HeaderBar } from "@/components/ui/header-bar";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import type { RideTrack } from "@/lib/rides/ride-types";

import { RideMap } from "./ride-map";

interface FullScreenMapProps {
  track: RideTrack;
  onClose: () => void;
}

export function FullScreenMap({
  track,
  onClose,
}: FullScreenMapProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useHardwareBack(true, onClose);

  return (
    <>
      <RideMap track={track} bottomPadding={insets.bottom} isInteractive />
      <StatusBarScrim />
      <HeaderBar>
        <MapButton
          icon="close"
          label={t("history.detail.closeMap")}
          onPress={onClose}
        />
      </HeaderBar>
    </>
  );
}
