import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";
import { useContentRefresh } from "@/hooks/content/use-content-refresh";
import type { ContentState } from "@/lib/content/content-store";

import { DownloadState } from "./download-state";

const EMPTY_STATE_ICONS = { awards: "medal", learn: "school" } as const;

interface ContentPlaceholderProps {
  subject: keyof typeof EMPTY_STATE_ICONS;
  state: ContentState<object>;
}

/** Explains why there is no badge or lesson to show. */
export function ContentPlaceholder({
  subject,
  state: { content, hasFailed },
}: ContentPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useContentRefresh();

  return (
    <ScrollBody>
      {content && !hasFailed ? (
        <StateMessage
          graphic={{ icon: EMPTY_STATE_ICONS[subject] }}
          title={t(`${subject}.empty.title`)}
          message={t(`${subject}.empty.message`)}
          action={{
            label: t(`${subject}.empty.action`),
            isBusy: isRefreshing,
            onPress: startRefresh,
          }}
        />
      ) : (
        <DownloadState
          subject={subject}
          hasFailed={hasFailed}
          isRetrying={isRefreshing}
          onRetry={startRefresh}
        />
      )}
    </ScrollBody>
  );
}
