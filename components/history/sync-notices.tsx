import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { RefreshFailureNotice } from "@/components/download/refresh-failure-notice";
import { Notice } from "@/components/ui/notice";
import { useBackup } from "@/hooks/account/use-backup";
import { useIsSessionExpired } from "@/hooks/account/use-rider";
import { useSyncStatus } from "@/hooks/account/use-sync-status";
import type { Rider } from "@/lib/auth/rider";
import { listEntries, type SyncQueueState } from "@/lib/sync/sync-queue";

interface PullNoticeProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Gives the main reason, if any, why the list may lack rides from the account. */
export function PullNotice({
  hasRefreshFailed,
  onRetry,
}: PullNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isExpired = useIsSessionExpired();
  const { hasCompletedFirstPull } = useSyncStatus();

  if (isExpired) return <SessionExpiredNotice />;
  if (hasRefreshFailed) {
    return <RefreshFailureNotice subject="history" onRetry={onRetry} />;
  }
  if (hasCompletedFirstPull) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-download-outline"
      title={t("history.download.incomplete.title")}
      message={t("history.download.incomplete.message")}
    />
  );
}

function countRefusedRides(state: SyncQueueState): number {
  return listEntries(state).filter(
    (entry) => entry.kind === "ride" && entry.isRefused && !entry.isDeletion,
  ).length;
}

interface RefusedRidesNoticeProps {
  rider: Rider;
}

export function RefusedRidesNotice({
  rider,
}: RefusedRidesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const count = useStore(rider.sync.queue.store, countRefusedRides);
  const { syncNow } = useBackup(rider);
  if (count === 0) return null;

  return (
    <Notice
      tone="error"
      icon="cloud-alert"
      title={t("history.sync.refusedTitle", { count })}
      message={t("history.sync.refusedMessage", { count })}
      action={{ label: t("common.retry"), onPress: syncNow }}
    />
  );
}
