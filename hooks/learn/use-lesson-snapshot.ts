import { useState } from "react";

import type { Lesson } from "@/lib/api/types";

import { useCourse } from "./use-course";

/**
 * Returns the lesson as it was when first found. An edit or archival that arrives later
 * cannot change the questions between being answered and being graded.
 */
export function useLessonSnapshot(lessonId: string): Lesson | undefined {
  const current = useCourse().content?.lessons.find(
    ({ id }) => id === lessonId,
  );
  const [snapshot, setSnapshot] = useState(current);
  if (snapshot?.id === lessonId) return snapshot;
  if (current) setSnapshot(current);
  return current;
}
