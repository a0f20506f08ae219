import { createStore } from "zustand/vanilla";

import type { RiderStorage } from "@/lib/sync/rider-storage";

import { createRideOutline } from "./ride-outline";
import type { RideSummary, SavedRide } from "./ride-types";

export interface RidesState {
  /** Newest first. */
  summaries: readonly RideSummary[];
}

function getSummaryName(rideId: string): string {
  return `rides/${rideId}`;
}

function getFileName(rideId: string): string {
  return `tracks/${rideId}.json`;
}

function summarizeRide(ride: SavedRide): RideSummary {
  const {
    track,
    segment_start_indices,
    time_offsets_s,
    distance_offsets_m,
    moving_offsets_s,
    ...fields
  } = ride;
  return { ...fields, outline: createRideOutline(ride) };
}

function compareNewestFirst(first: RideSummary, second: RideSummary): number {
  if (first.started_at === second.started_at) {
    return first.id < second.id ? -1 : 1;
  }
  return first.started_at > second.started_at ? -1 : 1;
}

/**
 * The rides on this phone. Each is a file with the whole ride, and a key with its summary.
 * A ride exists once its summary does, and the summary's fields override the file's.
 * A caller that changes a ride must hold the write lock.
 */
export class LocalRides {
  readonly store = createStore<RidesState>(() => ({ summaries: [] }));
  /** Ahead of `store` during `batchUpdates`. */
  private summaries = this.store.getState().summaries;
  private isBatching = false;
  private readonly ridesInMemory = new Map<string, SavedRide>();
  /** The rides whose summary was unreadable at launch. */
  private readonly unreadableIds = new Set<string>();

  constructor(private readonly storage: RiderStorage) {}

  /** Reads every summary but those for which `isDeleted` returns true. It reads a file only to replace an unreadable summary. */
  async loadSummaries(
    isDeleted: (rideId: string) => boolean,
  ): Promise<{ unreadableCount: number }> {
    const stored = await this.storage.readCollection<RideSummary>("rides");
    const summaries: RideSummary[] = [];
    for (const [rideId, summary] of stored) {
      if (isDeleted(rideId)) continue;
      if (summary?.id === rideId) {
        summaries.push(summary);
      } else {
        this.unreadableIds.add(rideId);
        const ride = await this.readRideFile(rideId);
        if (ride) summaries.push(summarizeRide(ride));
      }
    }
    this.setSummaries(summaries.sort(compareNewestFirst));
    return { unreadableCount: this.unreadableIds.size };
  }

  /** Notifies the subscribers of `store` once, when `operation` settles, instead of after each change. */
  async batchUpdates(operation: () => Promise<void>): Promise<void> {
    this.isBatching = true;
    try {
      await operation();
    } finally {
      this.isBatching = false;
      this.setSummaries(this.summaries);
    }
  }

  /** Returns true also for a ride that is stored but unreadable. */
  hasRide(rideId: string): boolean {
    return (
      this.unreadableIds.has(rideId) || this.getSummary(rideId) !== undefined
    );
  }

  getSummary(rideId: string): RideSummary | undefined {
    return this.summaries.find(({ id }) => id === rideId);
  }

  async readRide(rideId: string): Promise<SavedRide | null> {
    const ride =
      this.ridesInMemory.get(rideId) ?? (await this.readRideFile(rideId));
    const summary = this.getSummary(rideId);
    if (!ride || !summary) return null;
    const { outline, ...fields } = summary;
    return { ...ride, ...fields };
  }

  async hasReadableFile(rideId: string): Promise<boolean> {
    return (await this.readRideFile(rideId)) !== null;
  }

  async writeRide(ride: SavedRide): Promise<void> {
    await this.storage.writeFile(getFileName(ride.id), ride);
    await this.writeSummary(summarizeRide(ride));
    this.ridesInMemory.delete(ride.id);
  }

  async writeSummary(summary: RideSummary): Promise<void> {
    await this.storage.writeValue(getSummaryName(summary.id), summary);
    this.publishSummary(summary);
  }

  /** Lists `ride` until the process ends, without writing it. */
  keepRideInMemory(ride: SavedRide): void {
    this.ridesInMemory.set(ride.id, ride);
    this.publishSummary(summarizeRide(ride));
  }

  async removeRide(rideId: string): Promise<void> {
    if (this.getSummary(rideId)) {
      this.setSummaries(this.listSummariesExcept(rideId));
    }
    this.ridesInMemory.delete(rideId);
    this.unreadableIds.delete(rideId);
    await this.storage.removeValue(getSummaryName(rideId));
    await this.storage.removeFile(getFileName(rideId));
  }

  private async readRideFile(rideId: string): Promise<SavedRide | null> {
    const ride = await this.storage.readFile<SavedRide>(getFileName(rideId));
    return ride?.id === rideId ? ride : null;
  }

  private publishSummary(summary: RideSummary): void {
    const summaries = this.listSummariesExcept(summary.id);
    const index = summaries.findIndex(
      (other) => compareNewestFirst(summary, other) < 0,
    );
    summaries.splice(index === -1 ? summaries.length : index, 0, summary);
    this.setSummaries(summaries);
  }

  private setSummaries(summaries: readonly RideSummary[]): void {
    this.summaries = summaries;
    const hasChanged = summaries !== this.store.getState().summaries;
    if (hasChanged && !this.isBatching) this.store.setState({ summaries });
  }

  private listSummariesExcept(rideId: string): RideSummary[] {
    return this.summaries.filter(({ id }) => id !== rideId);
  }
}
