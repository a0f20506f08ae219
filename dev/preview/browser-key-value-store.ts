import { FakeKeyValueStore } from "@/dev/fakes/fake-key-value-store";

/** Keeps its entries in localStorage under `keyPrefix`, so that a page reload acts as a process kill. */
export class BrowserKeyValueStore extends FakeKeyValueStore {
  constructor(private readonly keyPrefix: string) {
    const storedEntries = Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([key, value]) => [key.slice(keyPrefix.length), value] as const);
    super(new Map(storedEntries));
  }

  override async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(this.keyPrefix + key, value);
    await super.setItem(key, value);
  }

  override async removeItem(key: string): Promise<void> {
    localStorage.removeItem(this.keyPrefix + key);
    await super.removeItem(key);
  }
}
