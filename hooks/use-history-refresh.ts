import { useEffect, useState } from "react";

import type { Rider } from "@/lib/auth/rider";

import { type PullToRefresh, usePullToRefresh } from "./use-pull-to-refresh";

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
