import { useAccountAction } from "@/hooks/use-account-action";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Rider } from "@/lib/auth/rider";
import {
  type BackupState,
  selectBackupState,
} from "@/lib/profile/backup-state";

import { useIsSessionExpired } from "./use-rider";
import {
  useRefusedChangeCount,
  useSyncStatus,
  useUnsentRideCount,
} from "./use-sync-status";

interface Backup {
  state: BackupState;
  /** The number of records that `state` refers to. */
  count: number;
  canSync: boolean;
  syncNow: () => void;
}

export function useBackup({ sync }: Rider): Backup {
  const { isBusy, runOperation } = useAccountAction();
  const inputs = {
    ...useSyncStatus(),
    isExpired: useIsSessionExpired(),
    isOnline: useIsOnline(),
    refusedChangeCount: useRefusedChangeCount(),
    unsentRideCount: useUnsentRideCount(),
  };
  const state = isBusy ? "syncing" : selectBackupState(inputs);

  return {
    state,
    count: inputs.refusedChangeCount || inputs.unsentRideCount,
    canSync: inputs.isOnline && !inputs.isExpired && state !== "syncing",
    syncNow: () =>
      void runOperation(() =>
        sync.retryRefusedChanges().finally(() => sync.syncNow()),
      ),
  };
}
