import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CoursePlaceholder } from "@/components/learn/course-placeholder";
import { TopicList } from "@/components/learn/topic-list";
import { TabHeader } from "@/components/shell/tab-header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useRefreshAwards } from "@/hooks/use-awards-status";
import { useCourse } from "@/hooks/use-course";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

export default function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const { content: course, hasFailed } = useCourse();
  const isOnline = useIsOnline();
  // Learn depends on the same data as Awards: the course, its badges and the rider's progress.
  const { isRefreshing, startRefresh, refreshControl } =
    usePullToRefresh(useRefreshAwards());

  const failureNotice = hasFailed && (
    <Notice
      tone="neutral"
      icon={isOnline ? "cloud-alert" : "wifi-off"}
      title={t(isOnline ? "learn.refreshFailed.title" : "common.offline")}
      message={t("learn.refreshFailed.message")}
      action={{ label: t("common.retry"), onPress: startRefresh }}
    />
  );

  return (
    <Screen>
      <TabHeader title={t("common.tabs.learn")} />
      {course && course.lessons.length > 0 ? (
        <TopicList
          course={course}
          notice={failureNotice}
          refreshControl={refreshControl}
        />
      ) : (
        <CoursePlaceholder isRetrying={isRefreshing} onRetry={startRefresh} />
      )}
    </Screen>
  );
}
