import { Mutex } from "async-mutex";

import { ignoreError } from "@/lib/ignore-error";
import type { DeviceServices } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getRiderPath, getRiderRoot } from "@/lib/storage/storage-paths";

type StorageServices = Pick<DeviceServices, "keyValueStore" | "fileStore">;

/** One rider's keys and files, as JSON. A read gives null for a value that is missing or unreadable. */
export class RiderStorage {
  private readonly writeLock = new Mutex();
  private isClosed = false;

  constructor(
    private readonly services: StorageServices,
    private readonly riderId: string,
  ) {}

  /** Runs `operation` after all earlier ones have settled. Every write must happen inside one. */
  withWriteLock<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.writeLock.runExclusive(() => {
      if (this.isClosed) {
        throw new Error(`The storage of riderId=${this.riderId} is closed`);
      }
      return operation();
    });
  }

  /** Waits for earlier operations, and makes all later ones reject. */
  close(): Promise<void> {
    return this.writeLock.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** Removes every key and file of the rider, whichever module wrote it. The storage must be closed. */
  async eraseAll(): Promise<void> {
    const { keyValueStore, fileStore } = this.services;
    await keyValueStore.multiRemove(await this.listKeys(this.getPath("")));
    await fileStore.removeDirectory(getRiderRoot(this.riderId));
  }

  async readValue<Value extends object>(name: string): Promise<Value | null> {
    return parseStoredJson(await this.readText(this.getPath(name)));
  }

  /** Returns the values named `${collectionName}/${id}`, by id. */
  async readCollection<Value extends object>(
    collectionName: string,
  ): Promise<Map<string, Value | null>> {
    const prefix = this.getPath(`${collectionName}/`);
    const keys = await this.listKeys(prefix);
    // One unreadable row makes multiGet reject for all of `keys`.
    const pairs = await this.services.keyValueStore
      .multiGet(keys)
      .catch(() => this.readTextsSeparately(keys));
    return new Map(
      pairs.map(([key, text]) => [
        key.slice(prefix.length),
        parseStoredJson<Value>(text),
      ]),
    );
  }

  writeValue(name: string, value: object): Promise<void> {
    const text = JSON.stringify(value);
    return this.services.keyValueStore.setItem(this.getPath(name), text);
  }

  removeValue(name: string): Promise<void> {
    return this.services.keyValueStore.removeItem(this.getPath(name));
  }

  async readFile<Value extends object>(name: string): Promise<Value | null> {
    const text = await this.services.fileStore
      .readText(this.getPath(name))
      .catch(ignoreError);
    return parseStoredJson(text);
  }

  writeFile(name: string, value: object): Promise<void> {
    const text = JSON.stringify(value);
    return this.services.fileStore.write(this.getPath(name), text);
  }

  removeFile(name: string): Promise<void> {
    return this.services.fileStore.removeFile(this.getPath(name));
  }

  private getPath(name: string): string {
    return getRiderPath(this.riderId, name);
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.services.keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  private readText(key: string): Promise<string | null> {
    return this.services.keyValueStore.getItem(key).catch(ignoreError);
  }

  private readTextsSeparately(
    keys: string[],
  ): Promise<(readonly [string, string | null])[]> {
    return Promise.all(
      keys.map(async (key) => [key, await this.readText(key)] as const),
    );
  }
}
