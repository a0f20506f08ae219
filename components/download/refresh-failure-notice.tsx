import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/hooks/use-is-online";

import type { DownloadSubject } from "./download-state";

interface RefreshFailureNoticeProps {
  subject: DownloadSubject;
  onRetry: () => void;
}

/** Goes above cached data that a refresh could not update. */
export function RefreshFailureNotice({
  subject,
  onRetry,
}: RefreshFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cause = isOnline ? "refreshFailed" : "offline";

  return (
    <Notice
      tone="neutral"
      icon={isOnline ? "cloud-alert" : "wifi-off"}
      title={t(`${subject}.download.${cause}.title`)}
      message={t(`${subject}.download.refreshFailed.message`)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
