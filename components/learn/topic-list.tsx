import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { RefreshFailureNotice } from "@/components/download/refresh-failure-notice";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useContentRefresh } from "@/hooks/content/use-content-refresh";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import type { Course } from "@/lib/learning/course";
import { findLessonToContinue } from "@/lib/learning/next-lesson";
import { buildTopicOutline } from "@/lib/learning/topic-outline";

import { ContinueCard } from "./continue-card";
import { TopicCard } from "./topic-card";

interface TopicListProps {
  course: Course;
  hasRefreshFailed: boolean;
}

/** Every topic. The one with the next lesson is expanded unless the rider collapses it. */
export function TopicList({
  course: { topics, lessons },
  hasRefreshFailed,
}: TopicListProps): ReactNode {
  const { t } = useTranslation();
  const progressByLessonId = useLessonProgress();
  const nextLesson = findLessonToContinue(lessons, progressByLessonId);
  const { refreshControl, startRefresh } = useContentRefresh();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const [expansionByTopicId, setExpansionByTopicId] = useState(
    new Map<string, boolean>(),
  );

  return (
    <FlatList
      ref={listRef}
      data={topics}
      renderItem={({ item: topic }) => (
        <TopicCard
          outline={buildTopicOutline(topic, lessons, progressByLessonId)}
          nextLessonId={nextLesson?.id}
          isExpanded={
            expansionByTopicId.get(topic.id) ??
            topic.id === nextLesson?.topic_id
          }
          onExpandedChange={(isExpanded) =>
            setExpansionByTopicId(
              new Map(expansionByTopicId).set(topic.id, isExpanded),
            )
          }
        />
      )}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasRefreshFailed && (
            <RefreshFailureNotice subject="learn" onRetry={startRefresh} />
          )}
          <ContinueCard lessons={lessons} nextLesson={nextLesson} />
        </View>
      }
      ListFooterComponent={
        <AppText variant="secondary" color="muted" align="center">
          {t("learn.disclaimer")}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: { gap: SPACING.cardGap },
});
