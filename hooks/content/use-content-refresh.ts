import { useRider } from "@/hooks/account/use-rider";
import { useAppCore } from "@/hooks/use-app-core";
import {
  type PullToRefresh,
  usePullToRefresh,
} from "@/hooks/use-pull-to-refresh";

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
