import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { useAppCore } from "@/hooks/use-app-core";
import { useRideWarnings } from "@/hooks/use-ride-status";
import type { RideWarning } from "@/lib/recording/ride-status";

import { MapNotice } from "./map-notice";
import type { PanelButtonProps } from "./panel-button";

const WARNING_ICONS: Record<RideWarning, IconName> = {
  "not-asked": "crosshairs-off",
  denied: "crosshairs-off",
  approximate: "crosshairs-question",
  "switched-off": "crosshairs-off",
  "start-failed": "alert-circle",
  "signal-lost": "signal-off",
  "signal-weak": "signal-cellular-1",
  "storage-full": "content-save-alert",
};

interface WarningNoticeProps {
  warning: RideWarning;
  /** Starts location updates again. */
  onRetry: () => void;
  isLocked?: boolean;
}

export function WarningNotice(props: WarningNoticeProps): ReactNode {
  const { warning, isLocked = false } = props;
  const { t } = useTranslation();
  const action = useWarningAction(props);
  return (
    <MapNotice
      icon={WARNING_ICONS[warning]}
      color={warning === "signal-weak" ? "warning" : "error"}
      title={t(`record.warning.${warning}.title`)}
      message={t(`record.warning.${warning}.message`)}
      action={isLocked ? undefined : action}
    />
  );
}

function useWarningAction({
  warning,
  onRetry,
}: WarningNoticeProps): PanelButtonProps | undefined {
  const { t } = useTranslation();
  const { location } = useAppCore();

  switch (warning) {
    case "storage-full":
      return undefined;
    case "start-failed":
      return { label: t("common.retry"), onPress: onRetry };
    // "Allow once" expires with the process, and Settings cannot renew it.
    case "not-asked":
      return {
        label: t("record.warning.not-asked.action"),
        onPress: () => void location.requestPermission(),
      };
    default:
      return {
        label: t("common.openSettings"),
        onPress: () => void location.openSettings(),
      };
  }
}

export function RideWarnings({ isLocked }: { isLocked: boolean }): ReactNode {
  const { recorder } = useAppCore();
  return useRideWarnings().map((warning) => (
    <WarningNotice
      key={warning}
      warning={warning}
      onRetry={() => void recorder.resumeRide()}
      isLocked={isLocked}
    />
  ));
}
