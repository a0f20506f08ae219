import type { RiderApi } from "@/lib/api/rider-api";
import type { Clock } from "@/lib/services";

import type { RiderStorage } from "./rider-storage";
import type { Change, SyncQueue } from "./sync-queue";

/** The dependencies of a synced store. All but `clock` are bound to one rider. */
export interface SyncContext {
  api: RiderApi;
  clock: Clock;
  queue: SyncQueue;
  storage: RiderStorage;
}

/** Holds one kind of record. The sync engine never overlaps calls of `pushChange` and `pullPage`. */
export interface SyncedStore {
  loadRecords(): Promise<void>;
  /** Sends the current state of the record, and applies the server's answer. Must be idempotent. */
  pushChange(change: Change): Promise<void>;
  pullPage(): Promise<{ hasMore: boolean }>;
}

/** Thrown by `pushChange` for a record that cannot be read. Its entry is marked as refused. */
export class UnreadableRecordError extends Error {}
