import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { useLiveGuidance } from "@/hooks/record/use-live-ride";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppCore } from "@/hooks/use-app-core";
import { useIsOnline } from "@/hooks/use-is-online";

import { BannerPanel, type BannerPanelProps } from "./banner-panel";
import { TurnBanner } from "./turn-banner";

interface GuidanceBannerProps {
  destinationName?: string;
  isLocked: boolean;
  onFinish: () => void;
}

export function GuidanceBanner({
  destinationName,
  isLocked,
  onFinish,
}: GuidanceBannerProps): ReactNode {
  const { t } = useTranslation();
  const progress = useLiveGuidance((state) => state.progress);
  const finishAction = {
    label: t("record.guidance.arrived.action"),
    isPrimary: true,
    onPress: onFinish,
  };

  switch (progress?.status) {
    case "on-route":
      return (
        <TurnBanner progress={progress} destinationName={destinationName} />
      );
    case "off-route":
      return <OffRouteBanner isLocked={isLocked} />;
    case "arrived":
      return (
        <StatusBanner
          icon="flag-checkered"
          tone="success"
          title={t("record.guidance.arrived.title")}
          message={destinationName ?? t("guidance.unnamedDestination.label")}
          actions={isLocked ? [] : [finishAction]}
        />
      );
    default:
      return (
        <StatusBanner
          icon="map-marker-path"
          tone="route"
          title={t("record.guidance.approaching.title")}
          message={t("record.guidance.approaching.message")}
        />
      );
  }
}

function OffRouteBanner({ isLocked }: { isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { guidance, routeAttachment } = useAppCore();
  const requestStatus = useLiveGuidance((state) => state.rerouteStatus);
  const rerouteStatus = useIsOnline() ? requestStatus : "offline";

  const rerouteAction = {
    label: t("record.guidance.offRoute.action"),
    isPrimary: true,
    onPress: () => void guidance.reroute(),
  };
  const removeAction = {
    label: t("record.route.remove"),
    onPress: () => void routeAttachment.detachRoute(),
  };
  const actions =
    rerouteStatus === "offline"
      ? [removeAction]
      : [rerouteAction, removeAction];

  return (
    <StatusBanner
      icon="map-marker-alert"
      tone="warning"
      title={t("record.guidance.offRoute.title")}
      message={t(`record.guidance.offRoute.${rerouteStatus}`)}
      actions={isLocked ? [] : actions}
    />
  );
}

interface StatusBannerProps extends BannerPanelProps {
  title: string;
  message: string;
}

function StatusBanner({
  title,
  message,
  ...panelProps
}: StatusBannerProps): ReactNode {
  useAnnouncement(title);
  return (
    <BannerPanel {...panelProps}>
      <AppText variant="mapHeading">{title}</AppText>
      <AppText variant="mapDetail" color="muted">
        {message}
      </AppText>
    </BannerPanel>
  );
}
