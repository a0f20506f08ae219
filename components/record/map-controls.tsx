import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MapButton } from "@/components/map/map-button";
import { useGuidance } from "@/hooks/record/use-guidance";
import { useIsRiding } from "@/hooks/record/use-ride-status";
import { useSetting } from "@/hooks/use-setting";

interface MapControlsProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

export function MapControls({
  isFollowing,
  onRecenter,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const isRiding = useIsRiding();
  const isGuided = useGuidance((state) => state.progress !== null);
  const [isHeadingUp, setIsHeadingUp] = useSetting("isHeadingUp");
  const [isVoiceEnabled, setIsVoiceEnabled] = useSetting("isVoiceEnabled");

  return (
    <>
      {isRiding && isFollowing ? (
        <MapButton
          icon={isHeadingUp ? "navigation" : "compass"}
          label={t(isHeadingUp ? "record.map.northUp" : "record.map.headingUp")}
          onPress={() => setIsHeadingUp(!isHeadingUp)}
        />
      ) : (
        <MapButton
          icon="crosshairs-gps"
          color={isFollowing ? "text" : "accent"}
          label={t("common.map.recentre")}
          onPress={onRecenter}
        />
      )}
      {isGuided && (
        <MapButton
          icon={isVoiceEnabled ? "volume-high" : "volume-off"}
          color={isVoiceEnabled ? "text" : "warning"}
          label={t(isVoiceEnabled ? "record.map.mute" : "record.map.unmute")}
          onPress={() => setIsVoiceEnabled(!isVoiceEnabled)}
        />
      )}
    </>
  );
}
