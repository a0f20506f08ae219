import { createStore } from "zustand/vanilla";

import { ignoreError } from "@/lib/ignore-error";

import type { RiderStorage } from "./rider-storage";

export type RecordKind = "ride" | "profile" | "badge" | "progress";

/** Names a record that the server lacks. The record's content is read when the change is sent. */
export interface Change {
  kind: RecordKind;
  id: string;
  isDeletion?: boolean;
}

export interface QueueEntry extends Change {
  sequence: number;
  /** A refused entry is a dead letter: it is not sent again until it is enqueued again. */
  isRefused: boolean;
}

export interface SyncQueueState {
  /** At most one entry for each record, in order of `sequence`. */
  entries: ReadonlyMap<string, QueueEntry>;
  lastSequence: number;
}

export type SyncState = "synced" | "waiting" | "refused";

export const EMPTY_QUEUE_STATE: SyncQueueState = {
  entries: new Map(),
  lastSequence: 0,
};

// Enqueued entries start at 1.
const RECOVERED_SEQUENCE = 0;

function getEntryKey({ kind, id }: Change): string {
  return `${kind}/${id}`;
}

/** Returns an entry for the record that `key` names. Sending a record twice is harmless. */
function recoverEntry(key: string): QueueEntry {
  const separatorIndex = key.indexOf("/");
  return {
    kind: key.slice(0, separatorIndex) as RecordKind,
    id: key.slice(separatorIndex + 1),
    sequence: RECOVERED_SEQUENCE,
    isRefused: false,
  };
}

export function getSyncState(state: SyncQueueState, record: Change): SyncState {
  const entry = state.entries.get(getEntryKey(record));
  if (!entry) return "synced";
  return entry.isRefused ? "refused" : "waiting";
}

export function listEntries(state: SyncQueueState): QueueEntry[] {
  return Array.from(state.entries.values());
}

/** Counts the rides, waiting or refused, whose latest version is only on this phone. */
export function countUnsentRides(state: SyncQueueState): number {
  return listEntries(state).filter(
    (entry) => entry.kind === "ride" && !entry.isDeletion,
  ).length;
}

export function countRefusedChanges(state: SyncQueueState): number {
  return listEntries(state).filter((entry) => entry.isRefused).length;
}

/** The durable, ordered list of unsent changes. A caller that changes it must hold the write lock. */
export class SyncQueue {
  readonly store = createStore(() => EMPTY_QUEUE_STATE);
  /** True if an entry was unreadable at launch, and was rebuilt from its key. */
  hasRecoveredEntry = false;

  constructor(private readonly storage: RiderStorage) {}

  async loadEntries(): Promise<void> {
    const stored = await this.storage.readCollection<QueueEntry>("queue");
    const entries = Array.from(stored, ([key, entry]) =>
      entry && getEntryKey(entry) === key ? entry : recoverEntry(key),
    ).sort((first, second) => first.sequence - second.sequence);
    this.store.setState({
      entries: new Map(entries.map((entry) => [getEntryKey(entry), entry])),
      lastSequence: entries.at(-1)?.sequence ?? 0,
    });
    this.hasRecoveredEntry = entries[0]?.sequence === RECOVERED_SEQUENCE;
  }

  getEntry(record: Change): QueueEntry | undefined {
    return this.store.getState().entries.get(getEntryKey(record));
  }

  getNextEntry(): QueueEntry | undefined {
    return listEntries(this.store.getState()).find((entry) => !entry.isRefused);
  }

  /**
   * Appends `change`, replacing the record's earlier entry. Call it before writing the record:
   * a kill between the two writes then leaves a redundant entry, and never an unsent record.
   */
  async enqueueChange(change: Change): Promise<void> {
    const sequence = this.store.getState().lastSequence + 1;
    const entry = { ...change, sequence, isRefused: false };
    await this.writeEntry(entry);
    this.store.setState({ lastSequence: sequence });
  }

  markRefused(entry: QueueEntry): Promise<void> {
    return this.writeEntry({ ...entry, isRefused: true });
  }

  async removeEntry(record: Change): Promise<void> {
    if (!this.getEntry(record)) return;
    const key = getEntryKey(record);
    // An entry that stays in storage is only sent once more, after the next launch.
    await this.storage.removeValue(`queue/${key}`).catch(ignoreError);
    this.store.setState({ entries: this.copyEntriesWithout(key) });
  }

  private async writeEntry(entry: QueueEntry): Promise<void> {
    const key = getEntryKey(entry);
    await this.storage.writeValue(`queue/${key}`, entry);
    const entries = this.copyEntriesWithout(key).set(key, entry);
    this.store.setState({ entries });
  }

  private copyEntriesWithout(key: string): Map<string, QueueEntry> {
    const entries = new Map(this.store.getState().entries);
    entries.delete(key);
    return entries;
  }
}
