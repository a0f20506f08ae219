import { getErrorCode } from "@/lib/api/api-error";
import type { LessonProgress } from "@/lib/api/types";
import { MergedRecordStore } from "@/lib/sync/merged-record-store";
import type { SyncContext } from "@/lib/sync/synced-store";
import { createTimestamp, getEarlierTimestamp } from "@/lib/sync/timestamps";

/** A rider's completed lessons, by lesson id. Each keeps its earliest date and highest score. */
export class LessonProgressStore extends MergedRecordStore<LessonProgress> {
  constructor(context: SyncContext) {
    super("progress", context);
  }

  async recordPass(lessonId: string, scorePercent: number): Promise<void> {
    await this.addRecords([
      {
        lesson_id: lessonId,
        completed_at: createTimestamp(this.context.clock),
        best_score: Math.round(scorePercent),
      },
    ]);
  }

  protected getRecordId(progress: LessonProgress): string {
    return progress.lesson_id;
  }

  protected mergeCopies(
    first: LessonProgress,
    second: LessonProgress,
  ): LessonProgress {
    return {
      lesson_id: first.lesson_id,
      completed_at: getEarlierTimestamp(
        first.completed_at,
        second.completed_at,
      ),
      best_score: Math.max(first.best_score, second.best_score),
    };
  }

  protected downloadRecords(): Promise<LessonProgress[]> {
    return this.context.api.listProgress();
  }

  protected async uploadRecord(
    progress: LessonProgress,
  ): Promise<LessonProgress[]> {
    try {
      return [await this.context.api.mergeProgress(progress)];
    } catch (error) {
      // An editor has deleted the lesson, so no retry can succeed.
      if (getErrorCode(error) === "not_found") return [];
      throw error;
    }
  }
}
