import type { Lesson, LessonProgress } from "@/lib/api/types";

/**
 * Returns the first incomplete lesson after `current`, wrapping to the start of the course.
 * Lessons of the same topic come first, because completing a topic earns its badge.
 */
export function findLessonAfter(
  current: Lesson,
  lessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): Lesson | undefined {
  const startIndex = lessons.findIndex(({ id }) => id === current.id) + 1;
  const candidates = lessons
    .slice(startIndex)
    .concat(lessons.slice(0, startIndex))
    .filter(({ id }) => id !== current.id && !progressByLessonId.has(id));
  // A guest's passes are not stored, so staying in the topic would cycle through it forever.
  if (progressByLessonId.size === 0) return candidates[0];
  return (
    candidates.find(({ topic_id }) => topic_id === current.topic_id) ??
    candidates[0]
  );
}

/** Returns the lesson that follows the most recently completed one, or undefined if all are complete. */
export function findLessonToContinue(
  lessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): Lesson | undefined {
  let latestLesson: Lesson | undefined;
  let latestCompletedAt = "";
  for (const lesson of lessons) {
    const completedAt = progressByLessonId.get(lesson.id)?.completed_at;
    if (completedAt && completedAt >= latestCompletedAt) {
      latestLesson = lesson;
      latestCompletedAt = completedAt;
    }
  }
  return latestLesson
    ? findLessonAfter(latestLesson, lessons, progressByLessonId)
    : lessons[0];
}
