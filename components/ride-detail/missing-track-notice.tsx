import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useRider } from "@/hooks/account/use-rider";
import { useSyncStatus } from "@/hooks/account/use-sync-status";

export function MissingTrackNotice(): ReactNode {
  const { t } = useTranslation();
  const rider = useRider();
  const { isPulling } = useSyncStatus();

  return (
    <Notice
      tone="warning"
      icon="map-marker-off"
      title={t("history.detail.trackMissingTitle")}
      message={t("history.detail.trackMissingMessage")}
      action={{
        label: t(isPulling ? "history.detail.trackLoading" : "common.retry"),
        onPress: () => rider?.sync.syncNow(),
      }}
    />
  );
}
