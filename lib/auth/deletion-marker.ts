import { ignoreError } from "@/lib/ignore-error";
import type { KeyValueStore } from "@/lib/services";
import { getDevicePath } from "@/lib/storage/storage-paths";

/**
 * Records that `DELETE /me` may have reached the server. A deleted account and an expired session
 * get the same 401, and only this marker tells them apart. Its writes are best-effort, so that
 * full storage cannot prevent a deletion.
 */
export class DeletionMarker {
  isSet = false;
  private readonly key: string;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    riderId: string,
  ) {
    // The key is outside the rider's root, so that it outlasts an interrupted erase.
    this.key = getDevicePath(`pending-deletions/${riderId}`);
  }

  async loadMarker(): Promise<void> {
    const value = await this.keyValueStore.getItem(this.key).catch(ignoreError);
    this.isSet = value !== null;
  }

  async setMarker(): Promise<void> {
    this.isSet = true;
    await this.keyValueStore.setItem(this.key, "true").catch(ignoreError);
  }

  async clearMarker(): Promise<void> {
    if (!this.isSet) return;
    this.isSet = false;
    await this.keyValueStore.removeItem(this.key).catch(ignoreError);
  }
}
