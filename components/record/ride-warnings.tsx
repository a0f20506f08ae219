import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppCore } from "@/hooks/use-app-core";
import type { LocationWarning } from "@/lib/recording/ride-status";

import { MapNotice, NoticeContent } from "./map-notice";
import type { PanelButtonProps } from "./panel-button";

const WARNING_ICONS: Record<LocationWarning, IconName> = {
  "not-asked": "crosshairs-off",
  denied: "crosshairs-off",
  approximate: "crosshairs-question",
  "switched-off": "crosshairs-off",
  "start-failed": "alert-circle",
  "signal-lost": "signal-off",
  "signal-weak": "signal-cellular-1",
};

interface WarningMessageProps {
  warning: LocationWarning;
  /** Starts location updates again. */
  onRetry: () => void;
  isLocked?: boolean;
}

export function WarningMessage(props: WarningMessageProps): ReactNode {
  const { warning, isLocked = false } = props;
  const { t } = useTranslation();
  const action = useWarningAction(props);
  const title = t(`record.warning.${warning}.title`);
  useAnnouncement(title);

  return (
    <NoticeContent
      icon={WARNING_ICONS[warning]}
      color={warning === "signal-weak" ? "warning" : "error"}
      title={title}
      message={t(`record.warning.${warning}.message`)}
      action={isLocked ? undefined : action}
    />
  );
}

function useWarningAction({
  warning,
  onRetry,
}: WarningMessageProps): PanelButtonProps | undefined {
  const { t } = useTranslation();
  const { location } = useAppCore();

  switch (warning) {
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

/** The rider can dismiss it, because full storage usually lasts for the rest of the ride. */
export function StorageFullNotice({
  isLocked,
}: {
  isLocked: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const title = t("record.warning.storage-full.title");
  useAnnouncement(title);
  if (isDismissed) return null;

  const action = {
    label: t("record.acknowledge"),
    onPress: () => setIsDismissed(true),
  };
  return (
    <MapNotice
      icon="content-save-alert"
      color="error"
      title={title}
      message={t("record.warning.storage-full.message")}
      action={isLocked ? undefined : action}
    />
  );
}
