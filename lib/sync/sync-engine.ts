import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { isRefusal } from "@/lib/api/api-error";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { Unsubscribe } from "@/lib/services";

import { RetryingTask } from "./retrying-task";
import type { RiderStorage } from "./rider-storage";
import {
  listEntries,
  type QueueEntry,
  type RecordKind,
  type SyncQueue,
} from "./sync-queue";
import { type SyncedStore, UnreadableRecordError } from "./synced-store";

export interface SyncStatus {
  isPulling: boolean;
  /** True if the latest pull failed. */
  hasFailed: boolean;
  /** False until this phone has received all of the rider's data once. */
  hasCompletedFirstPull: boolean;
}

type PullListener = (pull: { isFirstPull: boolean }) => void;

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isPulling: false,
  hasFailed: false,
  hasCompletedFirstPull: false,
};

const FIRST_PULL_MARKER = "first-pull-completed";

/** Pushes one rider's queue to the server, and pulls the server's changes into their stores. */
export class SyncEngine {
  readonly store = createStore(() => INITIAL_SYNC_STATUS);

  private readonly pushTask = new RetryingTask(
    () => this.pushChanges(),
    () => this.canSync(),
  );
  private readonly pullTask = new RetryingTask(
    () => this.pullChanges(),
    // Android can launch the app in the background every few seconds of a ride.
    () => this.canSync() && this.deviceStatus.getState().isForeground,
  );
  // Held from a request until its response is applied, so that no response is applied after a newer one.
  private readonly requestLock = new Mutex();
  private readonly pullListeners = new Set<PullListener>();
  private subscriptions: Unsubscribe[] | null = null;

  constructor(
    readonly queue: SyncQueue,
    private readonly stores: Record<RecordKind, SyncedStore>,
    private readonly storage: RiderStorage,
    private readonly deviceStatus: DeviceStatusStore,
  ) {}

  async loadLocalData(): Promise<void> {
    await this.queue.loadEntries();
    await Promise.all(
      Object.values(this.stores).map((store) => store.loadRecords()),
    );
    const marker = await this.storage.readValue(FIRST_PULL_MARKER);
    this.store.setState({ hasCompletedFirstPull: marker !== null });
  }

  /** Syncs now, on reconnecting and on entering the foreground, and pushes after each local change. */
  startSyncing(): void {
    this.subscriptions ??= [
      this.queue.store.subscribe((state, previous) => {
        if (state.lastSequence > previous.lastSequence) {
          this.pushTask.requestRun();
        }
      }),
      this.deviceStatus.subscribe((status, previous) => {
        const hasReconnected = status.isOnline && !previous.isOnline;
        const hasResumed = status.isForeground && !previous.isForeground;
        if (hasReconnected || hasResumed) this.requestSync();
      }),
    ];
    this.requestSync();
  }

  stopSyncing(): void {
    this.subscriptions?.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = null;
    this.pushTask.cancelRetry();
    this.pullTask.cancelRetry();
  }

  /** Pushes and pulls, even if the device reports no connection. Resolves to true if both succeed, and never rejects. */
  async syncNow(): Promise<boolean> {
    const [hasPushed, hasPulled] = await Promise.all([
      this.pushTask.runNow(),
      this.pullTask.runNow(),
    ]);
    return hasPushed && hasPulled;
  }

  retryRefusedChanges(): Promise<void> {
    return this.storage.withWriteLock(async () => {
      for (const entry of listEntries(this.queue.store.getState())) {
        if (entry.isRefused) await this.queue.enqueueChange(entry);
      }
    });
  }

  /** Calls `listener` after each pull that has brought every store up to date. */
  subscribeToPulls(listener: PullListener): Unsubscribe {
    this.pullListeners.add(listener);
    return () => this.pullListeners.delete(listener);
  }

  private canSync(): boolean {
    return this.subscriptions !== null && this.deviceStatus.getState().isOnline;
  }

  private requestSync(): void {
    this.pushTask.requestRun();
    this.pullTask.requestRun();
  }

  private async pushChanges(): Promise<void> {
    while (this.queue.getNextEntry()) {
      await this.requestLock.runExclusive(() => this.pushNextChange());
    }
  }

  private async pushNextChange(): Promise<void> {
    const { queue, storage } = this;
    // An entry is written before its record. Taking the lock waits for the record.
    const entry = await storage.withWriteLock(async () => queue.getNextEntry());
    if (!entry) return;

    const isAccepted = await this.sendEntry(entry);

    await storage.withWriteLock(async () => {
      // An edit during the request has replaced `entry` with one that is still unsent.
      if (queue.getEntry(entry) !== entry) return;
      await (isAccepted ? queue.removeEntry(entry) : queue.markRefused(entry));
    });
  }

  /** Resolves to false if `entry` is refused, and rejects if a retry could succeed. */
  private async sendEntry(entry: QueueEntry): Promise<boolean> {
    try {
      await this.stores[entry.kind].pushChange(entry);
      return true;
    } catch (error) {
      if (isRefusal(error) || error instanceof UnreadableRecordError) {
        return false;
      }
      throw error;
    }
  }

  private async pullChanges(): Promise<void> {
    const isFirstPull = !this.store.getState().hasCompletedFirstPull;
    this.store.setState({ isPulling: true });
    try {
      for (const store of Object.values(this.stores)) {
        await this.pullAllPages(store);
      }
      if (isFirstPull) await this.writeFirstPullMarker();
    } catch (error) {
      this.store.setState({ isPulling: false, hasFailed: true });
      throw error;
    }
    this.store.setState({
      isPulling: false,
      hasFailed: false,
      hasCompletedFirstPull: true,
    });
    this.pullListeners.forEach((listener) => listener({ isFirstPull }));
  }

  /** Releases the request lock between pages, so that a long download does not delay uploads. */
  private async pullAllPages(store: SyncedStore): Promise<void> {
    let page;
    do {
      page = await this.requestLock.runExclusive(() => store.pullPage());
    } while (page.hasMore);
  }

  private writeFirstPullMarker(): Promise<void> {
    return this.storage.withWriteLock(() =>
      this.storage.writeValue(FIRST_PULL_MARKER, {}),
    );
  }
}
