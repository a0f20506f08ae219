import { Mutex } from "async-mutex";

import { ignoreError } from "@/lib/ignore-error";
import type { KeyValueStore } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getRiderPath } from "@/lib/storage/storage-paths";

import {
  decodeEntry,
  encodeEntry,
  type LogEntry,
  type StoredEntry,
} from "./log-entry";

// Android cannot read an AsyncStorage value above 2 MB, and small chunks keep each write small.
const CHUNK_ENTRY_COUNT = 60;
// iOS keeps values of up to 1,024 characters in one shared file, and rewrites all of it on each change.
const MIN_VALUE_LENGTH = 1025;

function getKeyPrefix(riderId: string): string {
  return getRiderPath(riderId, "recording/");
}

/** The append-only stored log of one unsaved ride. Each append rewrites only the last chunk. */
export class RideLog {
  /** True from a failed write until every entry has been stored. */
  hasWriteError = false;

  private readonly mutex = new Mutex();
  /** The entries of chunk `chunkIndex` and of any later chunks. */
  private tailEntries: StoredEntry[] = [];
  private hasUnwrittenEntries = false;
  private isClosed = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly riderId: string,
    readonly rideId: string,
    private chunkIndex = 0,
  ) {}

  /** Call it before appending to a stored log. It skips a corrupt chunk, which leaves a gap in the ride. */
  async loadEntries(): Promise<LogEntry[]> {
    const pairs = await this.keyValueStore.multiGet(this.listKeys());
    const chunks = pairs.map(([, text]) =>
      parseStoredJson<StoredEntry[]>(text),
    );
    const lastChunk = chunks.at(-1);
    // An unreadable chunk is not overwritten, because a later launch may be able to read it.
    if (lastChunk) this.tailEntries = lastChunk;
    else this.chunkIndex += 1;
    return chunks.flatMap((chunk) => chunk ?? []).map(decodeEntry);
  }

  appendEntry(entry: LogEntry): void {
    this.tailEntries.push(encodeEntry(entry));
    this.hasUnwrittenEntries = true;
  }

  /** Never rejects. Entries that cannot be written stay in memory for the next call. */
  async flushEntries(): Promise<void> {
    if (this.isClosed) return;
    await this.mutex.runExclusive(async () => {
      if (!this.hasUnwrittenEntries && !this.hasWriteError) return;
      this.hasUnwrittenEntries = false;
      try {
        await this.writeTailChunks();
        this.hasWriteError = false;
      } catch {
        this.hasWriteError = true;
      }
    });
  }

  /** Refuses further writes, and resolves when the last one has finished. */
  closeLog(): Promise<void> {
    this.isClosed = true;
    return this.mutex.runExclusive(() => {});
  }

  /** Never rejects: `listRideLogs` finds whatever is left. */
  async removeLog(): Promise<void> {
    await this.closeLog();
    // The first chunk is removed first, so that a kill cannot leave part of a ride to be recovered.
    await this.keyValueStore
      .removeItem(this.getKey(0))
      .then(() => this.keyValueStore.multiRemove(this.listKeys()))
      .catch(ignoreError);
  }

  private async writeTailChunks(): Promise<void> {
    while (this.tailEntries.length > 0) {
      const chunk = this.tailEntries.slice(0, CHUNK_ENTRY_COUNT);
      await this.keyValueStore.setItem(
        this.getKey(this.chunkIndex),
        JSON.stringify(chunk).padEnd(MIN_VALUE_LENGTH),
      );
      if (chunk.length < CHUNK_ENTRY_COUNT) return;
      this.tailEntries.splice(0, CHUNK_ENTRY_COUNT);
      this.chunkIndex += 1;
    }
  }

  private getKey(chunkIndex: number): string {
    return `${getKeyPrefix(this.riderId)}${this.rideId}/${chunkIndex}`;
  }

  private listKeys(): string[] {
    return Array.from({ length: this.chunkIndex + 1 }, (_, index) =>
      this.getKey(index),
    );
  }
}

/** Returns the rider's stored logs, and completes any removal that was interrupted. */
export async function listRideLogs(
  keyValueStore: KeyValueStore,
  riderId: string,
): Promise<RideLog[]> {
  const prefix = getKeyPrefix(riderId);
  const keys = (await keyValueStore.getAllKeys()).filter((key) =>
    key.startsWith(prefix),
  );

  const lastChunkIndicesByRideId = new Map<string, number>();
  for (const key of keys) {
    const [rideId = "", chunkIndex] = key.slice(prefix.length).split("/");
    lastChunkIndicesByRideId.set(
      rideId,
      Math.max(lastChunkIndicesByRideId.get(rideId) ?? 0, Number(chunkIndex)),
    );
  }

  const logs: RideLog[] = [];
  for (const [rideId, lastChunkIndex] of lastChunkIndicesByRideId) {
    const log = new RideLog(keyValueStore, riderId, rideId, lastChunkIndex);
    if (keys.includes(`${prefix}${rideId}/0`)) logs.push(log);
    else await log.removeLog();
  }
  return logs;
}
