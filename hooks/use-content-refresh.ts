import { useAppCore } from "./use-app-core";
import { type PullToRefresh, usePullToRefresh } from "./use-pull-to-refresh";
import { useRider } from "./use-rider";

/** Refreshes the badges, the course and the rider's progress in both. */
export function useContentRefresh(): PullToRefresh {
  const { badgeDefinitions, course } = useAppCore();
  const rider = useRider();

  return usePullToRefresh(() =>
    Promise.all([
      badgeDefinitions.refreshContent(),
      course.refreshContent(),
      rider?.sync.syncNow(),
    ]),
  );
}
