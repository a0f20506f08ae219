import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ContentPlaceholder } from "@/components/download/content-placeholder";
import { TopicList } from "@/components/learn/topic-list";
import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";
import { useCourse } from "@/hooks/learn/use-course";

export default function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const courseState = useCourse();
  const { content: course, hasFailed } = courseState;

  return (
    <Screen>
      <TabHeader title={t("common.tabs.learn")} />
      {course && course.lessons.length > 0 ? (
        <TopicList course={course} hasRefreshFailed={hasFailed} />
      ) : (
        <ContentPlaceholder subject="learn" state={courseState} />
      )}
    </Screen>
  );
}
