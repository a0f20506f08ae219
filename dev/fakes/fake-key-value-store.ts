import type { KeyValueStore } from "@/lib/services";

export class FakeKeyValueStore implements KeyValueStore {
  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  multiGet(
    keys: readonly string[],
  ): Promise<(readonly [string, string | null])[]> {
    return Promise.all(
      keys.map(async (key) => [key, await this.getItem(key)] as const),
    );
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }
}
