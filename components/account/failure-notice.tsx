import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/hooks/use-announcement";
import {
  type AccountFailure,
  isConnectionFailure,
} from "@/lib/account/account-failure";
import { formatDuration } from "@/lib/format/durations";

interface FailureNoticeProps {
  failure: AccountFailure;
  action?: { label: string; onPress: () => void };
}

export function FailureNotice({
  failure,
  action,
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`account.failure.${failure.kind}.title`);
  const delayMinutes = Math.ceil((failure.retryAfterSeconds ?? 0) / 60);
  const isTransient = isConnectionFailure(failure);
  const connectionIcon =
    failure.kind === "offline" ? "wifi-off" : "cloud-alert";
  useAnnouncement(title);

  return (
    <Notice
      tone={isTransient ? "warning" : "error"}
      icon={isTransient ? connectionIcon : "alert-circle"}
      title={title}
      message={t(`account.failure.${failure.kind}.message`, {
        delay: formatDuration(delayMinutes * 60),
      })}
      action={action}
    />
  );
}
