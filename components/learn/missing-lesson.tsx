import { useRouter } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { DownloadState } from "@/components/download/download-state";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";
import { useCourse } from "@/hooks/learn/use-course";
import { useAppCore } from "@/hooks/use-app-core";

/** A lesson that is not cached may be new, so it counts as unknown only after a successful refresh. */
export function MissingLesson(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { course } = useAppCore();
  const { hasFailed } = useCourse();
  const [isRefreshing, setIsRefreshing] = useState(true);

  useEffect(() => {
    if (!isRefreshing) return;
    void course.refreshContent().then(() => setIsRefreshing(false));
  }, [course, isRefreshing]);

  return (
    <ScrollBody hasBottomInset>
      {hasFailed || isRefreshing ? (
        <DownloadState
          subject="learn"
          hasFailed={hasFailed}
          isRetrying={isRefreshing}
          onRetry={() => setIsRefreshing(true)}
        />
      ) : (
        <StateMessage
          graphic={{ icon: "book-search-outline" }}
          title={t("learn.notFound.title")}
          message={t("learn.notFound.message")}
          action={{
            label: t("learn.notFound.action"),
            onPress: () => router.dismissTo("/learn"),
          }}
        />
      )}
    </ScrollBody>
  );
}
