import { useAppCore } from "./use-app-core";
import { useBadgeDefinitions } from "./use-badges";
import { useIsOnline } from "./use-is-online";
import { useRider } from "./use-rider";
import { useSyncStatus } from "./use-sync-status";

export type AwardsStatus = "ready" | "loading" | "offline" | "failed";

/** Awards is ready once the phone has the definitions, and knows which of them the rider has earned. */
export function useAwardsStatus(): AwardsStatus {
  const definitions = useBadgeDefinitions();
  const sync = useSyncStatus();
  const isOnline = useIsOnline();
  const hasRiderData = useRider() === null || sync.hasCompletedFirstPull;

  if (definitions.content && hasRiderData) return "ready";
  if (!isOnline) return "offline";
  return definitions.hasFailed || sync.hasFailed ? "failed" : "loading";
}

/** Returns a function that downloads everything that badges depend on. It never rejects. */
export function useRefreshAwards(): () => Promise<unknown> {
  const { badgeDefinitions, course } = useAppCore();
  const rider = useRider();
  return () =>
    Promise.all([
      badgeDefinitions.refreshContent(),
      course.refreshContent(),
      rider?.sync.syncNow(),
    ]);
}
