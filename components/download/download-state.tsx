import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadingState } from "@/components/ui/loading-state";
import { StateMessage } from "@/components/ui/state-message";
import { useIsOnline } from "@/hooks/use-is-online";

/** The name of a string catalogue that has a `download` section. */
export type DownloadSubject = "history" | "awards" | "learn";

interface DownloadStateProps {
  subject: DownloadSubject;
  hasFailed: boolean;
  isRetrying: boolean;
  onRetry: () => void;
}

/** The loading, offline or error state of data that is not on the phone yet. Its parent must scroll. */
export function DownloadState({
  subject,
  hasFailed,
  isRetrying,
  onRetry,
}: DownloadStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline && !hasFailed) {
    return <LoadingState message={t(`${subject}.download.loading`)} />;
  }

  const cause = isOnline ? "failed" : "offline";
  return (
    <StateMessage
      graphic={{ icon: isOnline ? "cloud-alert" : "wifi-off" }}
      title={t(`${subject}.download.${cause}.title`)}
      message={t(`${subject}.download.${cause}.message`)}
      action={{
        label: t("common.retry"),
        isBusy: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
