import type { StoreApi } from "zustand/vanilla";

import { getErrorCode } from "@/lib/api/api-error";
import { ignoreError } from "@/lib/ignore-error";
import type { Change } from "@/lib/sync/sync-queue";
import {
  type SyncContext,
  type SyncedStore,
  UnreadableRecordError,
} from "@/lib/sync/synced-store";
import { createEditTimestamp, createTimestamp } from "@/lib/sync/timestamps";

import { LocalRides, type RidesState } from "./local-rides";
import { parseTitle } from "./ride-title";
import type { NewRide, RideSummary, SavedRide } from "./ride-types";

const CURSOR_NAME = "ride-cursor";

type RideVersion = Pick<SavedRide, "updated_at" | "title">;

function isSameVersion(first: RideVersion, second: RideVersion): boolean {
  return first.updated_at === second.updated_at && first.title === second.title;
}

/** A rider's saved rides. Each edit resolves once it is stored on the phone, and uploads later. */
export class RideStore implements SyncedStore {
  readonly store: StoreApi<RidesState>;
  private readonly localRides: LocalRides;
  private cursor = 0;

  constructor(private readonly context: SyncContext) {
    this.localRides = new LocalRides(context.storage);
    this.store = this.localRides.store;
  }

  /** Saving an id again can change only its title. Rejects, with nothing saved, if storage is full. */
  saveRide(newRide: NewRide): Promise<void> {
    return this.context.storage.withWriteLock(async () => {
      if (this.isDeletionQueued(newRide.id)) return;
      const ride = this.createSavedRide(newRide);
      const summary = this.localRides.getSummary(ride.id);
      if (summary) await this.writeTitle(summary, ride.title);
      else await this.writeNewRide(ride);
    });
  }

  /**
   * Sends a ride that `saveRide` could not store, and resolves once the server has it.
   * The ride is listed from memory until a pull can store it.
   */
  async uploadUnsavedRide(newRide: NewRide): Promise<void> {
    const { api, storage } = this.context;
    const ride = this.createSavedRide(newRide);
    const serverCopy = await api.upsertRide(ride.id, ride);
    await storage.withWriteLock(async () =>
      this.localRides.keepRideInMemory(serverCopy),
    );
  }

  /** Does nothing if the ride has been deleted. */
  renameRide(rideId: string, title: string): Promise<void> {
    return this.context.storage.withWriteLock(async () => {
      const summary = this.localRides.getSummary(rideId);
      if (summary) await this.writeTitle(summary, parseTitle(title));
    });
  }

  deleteRide(rideId: string): Promise<void> {
    const { queue, storage } = this.context;
    return storage.withWriteLock(async () => {
      await queue.enqueueChange({ kind: "ride", id: rideId, isDeletion: true });
      // The entry alone deletes the ride: pushing it removes whatever is left.
      await this.localRides.removeRide(rideId).catch(ignoreError);
    });
  }

  /** Resolves to the ride with its track, or to null if it is deleted or its file is unreadable. */
  async loadRide(rideId: string): Promise<SavedRide | null> {
    const ride = await this.localRides.readRide(rideId);
    // A pull from the beginning replaces the unreadable file.
    if (!ride && this.localRides.getSummary(rideId)) this.cursor = 0;
    return ride;
  }

  async loadRecords(): Promise<void> {
    const { unreadableCount } = await this.localRides.loadSummaries((rideId) =>
      this.isDeletionQueued(rideId),
    );
    const { queue, storage } = this.context;
    // With the cursor left at 0, the next pull restores whatever was unreadable.
    if (unreadableCount > 0 || queue.hasRecoveredEntry) return;
    const stored = await storage.readValue<{ cursor: number }>(CURSOR_NAME);
    this.cursor = stored?.cursor ?? 0;
  }

  async pushChange({ id: rideId, isDeletion }: Change): Promise<void> {
    const { storage } = this.context;
    const ride = await storage.withWriteLock(() => this.prepareUpload(rideId));
    if (isDeletion) await this.uploadDeletion(rideId);
    else if (ride) await this.uploadRide(ride);
  }

  async pullPage(): Promise<{ hasMore: boolean }> {
    const { api, storage } = this.context;
    const page = await api.listRides(this.cursor);
    // Without the batch, History would render once for each ride.
    await storage.withWriteLock(() =>
      this.localRides.batchUpdates(async () => {
        for (const ride of page.rides) await this.applyServerCopy(ride);
        for (const id of page.deleted_ids) await this.removeRideAndEntry(id);
      }),
    );
    // The cursor is written last, so that a kill repeats the page.
    if (page.cursor !== this.cursor) await this.writeCursor(page.cursor);
    return { hasMore: page.has_more };
  }

  private createSavedRide(newRide: NewRide): SavedRide {
    return {
      ...newRide,
      title: parseTitle(newRide.title),
      updated_at: createTimestamp(this.context.clock),
    };
  }

  private isDeletionQueued(rideId: string): boolean {
    const entry = this.context.queue.getEntry({ kind: "ride", id: rideId });
    return entry?.isDeletion === true;
  }

  private async writeNewRide(ride: SavedRide): Promise<void> {
    await this.context.queue.enqueueChange({ kind: "ride", id: ride.id });
    try {
      await this.localRides.writeRide(ride);
    } catch (error) {
      await this.removeRideAndEntry(ride.id).catch(ignoreError);
      throw error;
    }
  }

  private async writeTitle(summary: RideSummary, title: string): Promise<void> {
    if (title === summary.title) return;
    const { clock, queue } = this.context;
    await queue.enqueueChange({ kind: "ride", id: summary.id });
    await this.localRides.writeSummary({
      ...summary,
      title,
      updated_at: createEditTimestamp(clock, summary.updated_at),
    });
  }

  /** Resolves to the ride. If it does not exist, removes what an interrupted save or deletion left of it. */
  private async prepareUpload(rideId: string): Promise<SavedRide | null> {
    if (!this.localRides.hasRide(rideId)) {
      await this.localRides.removeRide(rideId);
      return null;
    }
    const ride = await this.localRides.readRide(rideId);
    if (ride) return ride;
    throw new UnreadableRecordError(`rideId=${rideId} has no readable file`);
  }

  private async uploadRide(ride: SavedRide): Promise<void> {
    const { api, storage } = this.context;
    try {
      const serverCopy = await api.upsertRide(ride.id, ride);
      if (isSameVersion(serverCopy, ride)) return;
      await storage.withWriteLock(() => this.applyServerCopy(serverCopy));
    } catch (error) {
      if (getErrorCode(error) !== "ride_deleted") throw error;
      await storage.withWriteLock(() => this.removeRideAndEntry(ride.id));
    }
  }

  private async uploadDeletion(rideId: string): Promise<void> {
    try {
      await this.context.api.deleteRide(rideId);
    } catch (error) {
      // The id belongs to another account, so this rider has nothing left to delete.
      if (getErrorCode(error) !== "not_found") throw error;
    }
  }

  private async writeCursor(cursor: number): Promise<void> {
    const { storage } = this.context;
    await storage.withWriteLock(() =>
      storage.writeValue(CURSOR_NAME, { cursor }),
    );
    this.cursor = cursor;
  }

  /** A queued deletion wins, then the later `updated_at`, then the server. */
  private async applyServerCopy(serverCopy: SavedRide): Promise<void> {
    if (this.isDeletionQueued(serverCopy.id)) return;
    const summary = this.localRides.getSummary(serverCopy.id);
    if (summary && summary.updated_at > serverCopy.updated_at) {
      // The rename stays unsent. The file is still written, because this phone may lack it.
      const { title, updated_at } = summary;
      await this.localRides.writeRide({ ...serverCopy, title, updated_at });
    } else {
      await this.writeServerCopy(serverCopy, summary);
      await this.context.queue.removeEntry({ kind: "ride", id: serverCopy.id });
    }
  }

  /** A pull also returns this phone's own uploads, whose tracks are stored already. */
  private async writeServerCopy(
    serverCopy: SavedRide,
    summary: RideSummary | undefined,
  ): Promise<void> {
    const hasTrack =
      summary &&
      isSameVersion(serverCopy, summary) &&
      (await this.localRides.hasReadableFile(serverCopy.id));
    // The summary is still written, because it may have been rebuilt from the file at launch.
    if (hasTrack) await this.localRides.writeSummary(summary);
    else await this.localRides.writeRide(serverCopy);
  }

  private async removeRideAndEntry(rideId: string): Promise<void> {
    await this.localRides.removeRide(rideId);
    await this.context.queue.removeEntry({ kind: "ride", id: rideId });
  }
}
