import { createStore, useStore } from "zustand";

import { INITIAL_SYNC_STATUS, type SyncStatus } from "@/lib/sync/sync-engine";
import {
  countRefusedChanges,
  countUnsentRides,
  EMPTY_QUEUE_STATE,
  getSyncState,
  type SyncQueueState,
  type SyncState,
} from "@/lib/sync/sync-queue";

import { useRider } from "./use-rider";

const GUEST_STATUS_STORE = createStore(() => INITIAL_SYNC_STATUS);
const GUEST_QUEUE_STORE = createStore(() => EMPTY_QUEUE_STATE);

function useQueueState<Value>(select: (state: SyncQueueState) => Value): Value {
  return useStore(useRider()?.sync.queue.store ?? GUEST_QUEUE_STORE, select);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useRider()?.sync.store ?? GUEST_STATUS_STORE);
}

export function useRideSyncState(rideId: string): SyncState {
  return useQueueState((state) =>
    getSyncState(state, { kind: "ride", id: rideId }),
  );
}

export function useUnsentRideCount(): number {
  return useQueueState(countUnsentRides);
}

export function useRefusedChangeCount(): number {
  return useQueueState(countRefusedChanges);
}
