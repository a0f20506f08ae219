import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { SessionManager } from "@/lib/auth/session-manager";
import { ignoreError } from "@/lib/ignore-error";
import type { KeyValueStore, Unsubscribe } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getRiderPath } from "@/lib/storage/storage-paths";

interface CelebrationState {
  /** The badges that the signed-in rider has earned on this phone and not yet seen. */
  badgeIds: readonly string[];
  /** The number of open views that a celebration must not cover. */
  deferralCount: number;
}

function getStorageKey(riderId: string): string {
  return getRiderPath(riderId, "uncelebrated-badges");
}

/** Keeps newly earned badges, across launches, until the rider has seen them. */
export class Celebration {
  readonly store = createStore<CelebrationState>(() => ({
    badgeIds: [],
    deferralCount: 0,
  }));

  private readonly storageLock = new Mutex();
  private riderId: string | undefined;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    session: SessionManager,
  ) {
    session.subscribeToRider((rider) => {
      this.riderId = rider?.id;
      this.store.setState({ badgeIds: [] });
      if (rider)
        void this.storageLock.runExclusive(() => this.loadBadgeIds(rider.id));
    });
    session.subscribeToAccountDeletion(() => this.storageLock.waitForUnlock());
  }

  /** Does nothing if `riderId` has signed out. */
  async addBadges(riderId: string, badgeIds: readonly string[]): Promise<void> {
    await this.storageLock.waitForUnlock();
    if (riderId !== this.riderId || badgeIds.length === 0) return;
    this.setBadgeIds([...this.store.getState().badgeIds, ...badgeIds]);
  }

  dismissBadges(): void {
    if (this.store.getState().badgeIds.length > 0) this.setBadgeIds([]);
  }

  /** Defers any celebration until the returned function is called. */
  addDeferral(): Unsubscribe {
    this.changeDeferralCount(1);
    return () => this.changeDeferralCount(-1);
  }

  private changeDeferralCount(change: number): void {
    this.store.setState(({ deferralCount }) => ({
      deferralCount: deferralCount + change,
    }));
  }

  private async loadBadgeIds(riderId: string): Promise<void> {
    const text = await this.keyValueStore
      .getItem(getStorageKey(riderId))
      .catch(ignoreError);
    const badgeIds = parseStoredJson<string[]>(text);
    if (riderId === this.riderId && Array.isArray(badgeIds))
      this.store.setState({ badgeIds });
  }

  private setBadgeIds(badgeIds: readonly string[]): void {
    if (!this.riderId) return;
    const key = getStorageKey(this.riderId);
    this.store.setState({ badgeIds });
    this.storageLock
      .runExclusive(() =>
        this.keyValueStore.setItem(key, JSON.stringify(badgeIds)),
      )
      .catch(ignoreError);
  }
}
