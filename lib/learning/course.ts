import type { PublicApi } from "@/lib/api/public-api";
import type { Lesson, LessonProgress, Topic } from "@/lib/api/types";
import type { ContentSource } from "@/lib/content/content-store";

/** Every current topic and lesson, in reading order. */
export interface Course {
  topics: Topic[];
  lessons: Lesson[];
  /** The `since` of the next request for lessons. */
  cursor: number;
}

export interface TopicProgress {
  completedCount: number;
  lessonCount: number;
  /** False for a topic with no lessons. */
  isComplete: boolean;
}

async function downloadCourse(
  api: PublicApi,
  cached: Course | null,
): Promise<Course> {
  const [topics, changes] = await Promise.all([
    api.listTopics(),
    api.listLessons(cached?.cursor ?? 0),
  ]);
  const lessonsById = new Map(
    (cached?.lessons ?? [])
      .concat(changes.lessons)
      .map((lesson) => [lesson.id, lesson]),
  );
  const lessons = changes.all_lesson_ids.flatMap(
    (id) => lessonsById.get(id) ?? [],
  );
  // A cursor from a database that has since been replaced can skip lessons that were never cached.
  if (cached && lessons.length < changes.all_lesson_ids.length) {
    return downloadCourse(api, null);
  }
  return { topics, lessons, cursor: changes.cursor };
}

export const COURSE_SOURCE: ContentSource<Course> = {
  name: "course",
  isValid: ({ topics, lessons }) =>
    Array.isArray(topics) && Array.isArray(lessons),
  downloadContent: downloadCourse,
  listImageUrls: ({ topics, lessons }) =>
    [
      ...topics,
      ...lessons.flatMap(({ cards, questions }) => [...cards, ...questions]),
    ].map(({ image_url }) => image_url),
};

export function calculateTopicProgress(
  topicId: string | null,
  lessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): TopicProgress {
  const topicLessons = lessons.filter(({ topic_id }) => topic_id === topicId);
  const lessonCount = topicLessons.length;
  const completedCount = topicLessons.filter(({ id }) =>
    progressByLessonId.has(id),
  ).length;
  return {
    completedCount,
    lessonCount,
    isComplete: lessonCount > 0 && completedCount === lessonCount,
  };
}
