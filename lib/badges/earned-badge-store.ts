import type { UserBadge } from "@/lib/api/types";
import { MergedRecordStore } from "@/lib/sync/merged-record-store";
import type { SyncContext } from "@/lib/sync/synced-store";
import { createTimestamp, getEarlierTimestamp } from "@/lib/sync/timestamps";

/** A rider's earned badges, by badge id. A badge is never revoked and keeps its earliest date. */
export class EarnedBadgeStore extends MergedRecordStore<UserBadge> {
  constructor(context: SyncContext) {
    super("badge", context);
  }

  /** Resolves to those of `badgeIds` that the rider had not earned before. */
  awardBadges(badgeIds: readonly string[]): Promise<UserBadge[]> {
    const { records } = this.store.getState();
    const earnedAt = createTimestamp(this.context.clock);
    return this.addRecords(
      badgeIds
        .filter((badgeId) => !records.has(badgeId))
        .map((badgeId) => ({ badge_id: badgeId, earned_at: earnedAt })),
    );
  }

  protected getRecordId(badge: UserBadge): string {
    return badge.badge_id;
  }

  protected mergeCopies(first: UserBadge, second: UserBadge): UserBadge {
    return {
      badge_id: first.badge_id,
      earned_at: getEarlierTimestamp(first.earned_at, second.earned_at),
    };
  }

  protected downloadRecords(): Promise<UserBadge[]> {
    return this.context.api.listUserBadges();
  }

  protected uploadRecord(badge: UserBadge): Promise<UserBadge[]> {
    return this.context.api.mergeUserBadges([badge]);
  }
}
