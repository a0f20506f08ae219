import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadingState } from "@/components/ui/loading-state";
import { StateMessage } from "@/components/ui/state-message";
import { useIsOnline } from "@/hooks/use-is-online";
import { useIsSessionExpired, useRider } from "@/hooks/use-rider";
import { useSyncStatus } from "@/hooks/use-sync-status";

/** Says why a new phone does not have the account's rides yet. */
export function FirstPullState(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const rider = useRider();
  const isExpired = useIsSessionExpired();
  const isOnline = useIsOnline();
  const { hasFailed, isPulling } = useSyncStatus();

  if (isExpired) {
    return (
      <StateMessage
        graphic={{ icon: "account-clock" }}
        title={t("history.firstPull.expiredTitle")}
        message={t("history.firstPull.expiredMessage")}
        action={{
          label: t("common.signIn"),
          onPress: () => router.navigate("/sign-in"),
        }}
      />
    );
  }
  if (isOnline && !hasFailed) {
    return <LoadingState message={t("history.firstPull.loading")} />;
  }
  return (
    <StateMessage
      graphic={{ icon: isOnline ? "cloud-alert" : "cloud-off-outline" }}
      title={t(isOnline ? "history.firstPull.failedTitle" : "common.offline")}
      message={t(
        isOnline
          ? "history.firstPull.failedMessage"
          : "history.firstPull.offlineMessage",
      )}
      action={{
        label: t("common.retry"),
        isBusy: isPulling,
        onPress: () => rider?.sync.syncNow(),
      }}
    />
  );
}
