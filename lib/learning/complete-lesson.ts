import type { UsageCounter } from "@/lib/usage/usage-counter";

import type { LessonProgressStore } from "./lesson-progress-store";

export interface QuizPass {
  lessonId: string;
  scorePercent: number;
}

/** Stores and queues a pass, and counts the lesson's first completion. Rejects if storage is full. */
export async function completeLesson(
  { lessonId, scorePercent }: QuizPass,
  lessonProgress: LessonProgressStore,
  usage: UsageCounter,
): Promise<void> {
  const wasComplete = lessonProgress.store.getState().records.has(lessonId);
  await lessonProgress.recordPass(lessonId, scorePercent);
  if (!wasComplete) usage.countEvent("lesson_completed");
}
