import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StateMessage } from "@/components/ui/state-message";
import { useIsSessionExpired, useRider } from "@/hooks/account/use-rider";
import { useSyncStatus } from "@/hooks/account/use-sync-status";

import { DownloadState } from "./download-state";

interface FirstPullStateProps {
  subject: "history" | "awards";
}

/** Says why a new phone does not have the account's data yet. Its parent must scroll. */
export function FirstPullState({ subject }: FirstPullStateProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const rider = useRider();
  const isExpired = useIsSessionExpired();
  const { hasFailed, isPulling } = useSyncStatus();

  if (isExpired) {
    return (
      <StateMessage
        graphic={{ icon: "account-clock" }}
        title={t(`${subject}.download.expired.title`)}
        message={t(`${subject}.download.expired.message`)}
        action={{
          label: t("common.signIn"),
          onPress: () => router.navigate("/sign-in"),
        }}
      />
    );
  }
  return (
    <DownloadState
      subject={subject}
      hasFailed={hasFailed}
      isRetrying={isPulling}
      onRetry={() => rider?.sync.syncNow()}
    />
  );
}
