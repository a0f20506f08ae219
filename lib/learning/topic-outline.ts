import type { Lesson, LessonProgress, Topic } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/durations";
import { i18n } from "@/lib/i18n";

import { calculateTopicProgress, type TopicProgress } from "./course";
import { estimateReadingSeconds } from "./reading-time";

export interface TopicOutline {
  topic: Topic;
  lessons: Lesson[];
  progress: TopicProgress;
  /** "4 lessons · 9 min", "2 of 4 done" or "All 4 lessons done". */
  statusText: string;
}

function describeStatus(
  lessons: readonly Lesson[],
  { completedCount, lessonCount, isComplete }: TopicProgress,
): string {
  if (lessonCount === 0) return i18n.t("learn.topic.empty");
  if (isComplete) return i18n.t("learn.topic.complete", { count: lessonCount });
  if (completedCount > 0) {
    return i18n.t("learn.topic.progress", { completedCount, lessonCount });
  }
  return i18n.t("learn.topic.length", {
    count: lessonCount,
    duration: formatDuration(estimateReadingSeconds(lessons)),
  });
}

export function buildTopicOutline(
  topic: Topic,
  courseLessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): TopicOutline {
  const lessons = courseLessons.filter(({ topic_id }) => topic_id === topic.id);
  const progress = calculateTopicProgress(
    topic.id,
    lessons,
    progressByLessonId,
  );
  const statusText = describeStatus(lessons, progress);
  return { topic, lessons, progress, statusText };
}
