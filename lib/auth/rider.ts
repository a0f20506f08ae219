import { EarnedBadgeStore } from "@/lib/badges/earned-badge-store";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import { LessonProgressStore } from "@/lib/learning/lesson-progress-store";
import { ProfileStore } from "@/lib/profile/profile-store";
import { RideStore } from "@/lib/rides/ride-store";
import { SyncEngine } from "@/lib/sync/sync-engine";
import type { SyncContext } from "@/lib/sync/synced-store";

export interface RiderIdentity {
  id: string;
  email: string | null;
}

/**
 * A signed-in rider and their data. Riders share no store, queue or token, so a late response
 * can reach only the rider who sent the request. After sign-out, every write rejects.
 */
export interface Rider extends RiderIdentity {
  profile: ProfileStore;
  rides: RideStore;
  earnedBadges: EarnedBadgeStore;
  lessonProgress: LessonProgressStore;
  sync: SyncEngine;
}

export function createRider(
  { id, email }: RiderIdentity,
  context: SyncContext,
  deviceStatus: DeviceStatusStore,
): Rider {
  const profile = new ProfileStore(context);
  const earnedBadges = new EarnedBadgeStore(context);
  const lessonProgress = new LessonProgressStore(context);
  const rides = new RideStore(context);
  const sync = new SyncEngine(
    context.queue,
    // In pull order. Rides are last because they can take many requests.
    { profile, badge: earnedBadges, progress: lessonProgress, ride: rides },
    context.storage,
    deviceStatus,
  );
  return { id, email, profile, rides, earnedBadges, lessonProgress, sync };
}
