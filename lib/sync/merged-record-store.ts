import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Change, RecordKind } from "./sync-queue";
import type { SyncContext, SyncedStore } from "./synced-store";

export interface MergedRecordsState<Item> {
  records: ReadonlyMap<string, Item>;
}

/** A small set of records that are never removed. Two copies of a record merge, so they cannot conflict. */
export abstract class MergedRecordStore<Item> implements SyncedStore {
  readonly store = createStore<MergedRecordsState<Item>>(() => ({
    records: new Map(),
  }));

  constructor(
    private readonly kind: RecordKind,
    protected readonly context: SyncContext,
  ) {}

  protected abstract getRecordId(record: Item): string;
  protected abstract mergeCopies(first: Item, second: Item): Item;
  protected abstract downloadRecords(): Promise<Item[]>;
  /** Resolves to the server's copies of any records. */
  protected abstract uploadRecord(record: Item): Promise<Item[]>;

  async loadRecords(): Promise<void> {
    const stored = await this.context.storage.readValue<Item[]>(this.kind);
    if (Array.isArray(stored)) {
      this.store.setState({ records: this.copyRecordsWith(stored) });
    }
  }

  async pushChange({ id }: Change): Promise<void> {
    const record = this.store.getState().records.get(id);
    if (record) await this.applyServerCopies(await this.uploadRecord(record));
  }

  async pullPage(): Promise<{ hasMore: boolean }> {
    await this.applyServerCopies(await this.downloadRecords());
    return { hasMore: false };
  }

  /** Merges `copies` into the store, and resolves to the records that are new or changed. */
  protected addRecords(copies: Item[]): Promise<Item[]> {
    const { queue, storage } = this.context;
    return storage.withWriteLock(async () => {
      const changedRecords = this.findChangedRecords(copies);
      for (const record of changedRecords) {
        const id = this.getRecordId(record);
        await queue.enqueueChange({ kind: this.kind, id });
      }
      await this.writeRecords(changedRecords);
      return changedRecords;
    });
  }

  private applyServerCopies(copies: Item[]): Promise<void> {
    return this.context.storage.withWriteLock(() =>
      this.writeRecords(this.findChangedRecords(copies)),
    );
  }

  private findChangedRecords(copies: Item[]): Item[] {
    const { records } = this.store.getState();
    return copies.flatMap((copy) => {
      const current = records.get(this.getRecordId(copy));
      const merged = current ? this.mergeCopies(current, copy) : copy;
      return shallow(merged, current) ? [] : [merged];
    });
  }

  private async writeRecords(changedRecords: Item[]): Promise<void> {
    if (changedRecords.length === 0) return;
    const records = this.copyRecordsWith(changedRecords);
    await this.context.storage.writeValue(
      this.kind,
      Array.from(records.values()),
    );
    this.store.setState({ records });
  }

  private copyRecordsWith(changedRecords: Item[]): Map<string, Item> {
    const records = new Map(this.store.getState().records);
    for (const record of changedRecords) {
      records.set(this.getRecordId(record), record);
    }
    return records;
  }
}
