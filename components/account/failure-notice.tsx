import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform } from "react-native";

import { Notice } from "@/components/ui/notice";
import {
  type AccountFailure,
  isConnectionFailure,
} from "@/lib/account/account-failure";
import { formatDuration } from "@/lib/format/durations";

interface FailureNoticeProps {
  failure: AccountFailure | null;
  action?: { label: string; onPress: () => void };
}

export function FailureNotice({
  failure,
  action,
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const title = failure && t(`account.failure.${failure.kind}.title`);

  // iOS has no live regions.
  useEffect(() => {
    if (title && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!failure || !title) return null;
  const waitMinutes = Math.ceil((failure.retryAfterSeconds ?? 0) / 60);
  const isConnection = isConnectionFailure(failure);

  return (
    <Notice
      tone={isConnection ? "warning" : "error"}
      icon={isConnection ? "cloud-off-outline" : "alert-circle"}
      title={title}
      message={t(`account.failure.${failure.kind}.message`, {
        wait: formatDuration(waitMinutes * 60),
      })}
      action={action}
    />
  );
}
