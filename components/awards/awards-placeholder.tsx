import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { LoadingState } from "@/components/ui/loading-state";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";
import type { AwardsStatus } from "@/hooks/use-awards-status";

const MESSAGES = {
  ready: {
    icon: "medal",
    title: "awards.empty.title",
    message: "awards.empty.message",
  },
  offline: {
    icon: "wifi-off",
    title: "common.offline",
    message: "awards.offline",
  },
  failed: {
    icon: "cloud-alert",
    title: "awards.error.title",
    message: "awards.error.message",
  },
} as const;

interface AwardsPlaceholderProps {
  status: AwardsStatus;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Explains why there is no badge to show. */
export function AwardsPlaceholder({
  status,
  isRetrying,
  onRetry,
}: AwardsPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (status === "loading")
    return <LoadingState message={t("awards.loading")} />;
  const { icon, title, message } = MESSAGES[status];

  return (
    <ScrollBody>
      <SessionExpiredNotice />
      <StateMessage
        graphic={{ icon }}
        title={t(title)}
        message={t(message)}
        action={{
          label: t(status === "ready" ? "awards.empty.action" : "common.retry"),
          isBusy: isRetrying,
          onPress: onRetry,
        }}
      />
    </ScrollBody>
  );
}
