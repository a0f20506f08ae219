import { useEffect, useState } from "react";

import {
  type PullToRefresh,
  usePullToRefresh,
} from "@/hooks/use-pull-to-refresh";
import type { Rider } from "@/lib/auth/rider";

interface HistoryRefresh extends PullToRefresh {
  /** True from a refresh whose pull failed until any pull succeeds. */
  hasFailed: boolean;
}

export function useHistoryRefresh({ sync }: Rider): HistoryRefresh {
  const [hasFailed, setHasFailed] = useState(false);
  const pullToRefresh = usePullToRefresh(async () => {
    await sync.syncNow();
    setHasFailed(sync.store.getState().hasFailed);
  });

  useEffect(() => sync.subscribeToPulls(() => setHasFailed(false)), [sync]);

  return { ...pullToRefresh, hasFailed };
}
