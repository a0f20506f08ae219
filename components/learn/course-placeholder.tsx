import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LoadingState } from "@/components/ui/loading-state";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";
import { useCourse } from "@/hooks/use-course";
import { useIsOnline } from "@/hooks/use-is-online";

const ICONS_BY_CAUSE = {
  offline: "wifi-off",
  failed: "cloud-alert",
  empty: "school",
} as const;

interface CoursePlaceholderProps {
  isRetrying: boolean;
  onRetry: () => void;
}

/** Explains why there is no lesson to show. */
export function CoursePlaceholder({
  isRetrying,
  onRetry,
}: CoursePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { content, hasFailed } = useCourse();
  const isOnline = useIsOnline();
  if (isOnline && !hasFailed && !content) {
    return <LoadingState message={t("learn.loading")} />;
  }

  const onlineCause = hasFailed ? "failed" : "empty";
  const cause = isOnline ? onlineCause : "offline";
  return (
    <ScrollBody>
      <StateMessage
        graphic={{ icon: ICONS_BY_CAUSE[cause] }}
        title={t(`learn.unavailable.${cause}.title`)}
        message={t(`learn.unavailable.${cause}.message`)}
        action={{
          label: t(`learn.unavailable.${cause}.action`),
          isBusy: isRetrying,
          onPress: onRetry,
        }}
      />
    </ScrollBody>
  );
}
