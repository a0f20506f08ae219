import { createStore } from "zustand/vanilla";

import type { PublicApi } from "@/lib/api/public-api";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import { ignoreError } from "@/lib/ignore-error";
import type { ImageCache } from "@/lib/images/image-cache";
import type { KeyValueStore } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getDevicePath } from "@/lib/storage/storage-paths";
import { RetryingTask } from "@/lib/sync/retrying-task";

/** One kind of content that editors publish. */
export interface ContentSource<Content> {
  /** Part of the storage key, so it must never change. */
  name: string;
  /** Returns false for a corrupt cached copy, which is then downloaded again. */
  isValid(cached: Content): boolean;
  downloadContent(api: PublicApi, cached: Content | null): Promise<Content>;
  listImageUrls(content: Content): (string | null)[];
}

export interface ContentState<Content> {
  /** Null until this phone has downloaded it once. An unchanged refresh keeps its identity. */
  content: Content | null;
  /** True if the latest refresh failed. */
  hasFailed: boolean;
}

interface ContentDependencies {
  api: PublicApi;
  deviceStatus: DeviceStatusStore;
  images: ImageCache;
  keyValueStore: KeyValueStore;
}

/** Caches public content and its images. It refreshes at launch, on reconnecting and on entering the foreground. */
export class ContentStore<Content extends object> {
  readonly store = createStore<ContentState<Content>>(() => ({
    content: null,
    hasFailed: false,
  }));
  /** Resolves when `store` holds the cached copy. It never waits for the network. */
  readonly ready: Promise<void>;

  private readonly contentTask = new RetryingTask(
    () => this.downloadContent(),
    () => this.canRefresh(),
  );
  private readonly imageTask = new RetryingTask(
    () => this.downloadImages(),
    () => this.canRefresh(),
  );
  private readonly key: string;
  private storedText: string | null = null;

  constructor(
    private readonly source: ContentSource<Content>,
    private readonly dependencies: ContentDependencies,
  ) {
    this.key = getDevicePath(`content/${source.name}`);
    this.ready = this.loadCachedContent();
    dependencies.deviceStatus.subscribe((status, previous) => {
      const hasChanged =
        status.isOnline !== previous.isOnline ||
        status.isForeground !== previous.isForeground;
      if (hasChanged) this.contentTask.requestRun();
    });
    this.contentTask.requestRun();
  }

  /** Refreshes even if the device reports no connection. Resolves to true on success, and never rejects. */
  refreshContent(): Promise<boolean> {
    return this.contentTask.runNow();
  }

  private canRefresh(): boolean {
    const { isOnline, isForeground } =
      this.dependencies.deviceStatus.getState();
    return isOnline && isForeground;
  }

  private async loadCachedContent(): Promise<void> {
    const { keyValueStore } = this.dependencies;
    this.storedText = await keyValueStore.getItem(this.key).catch(ignoreError);
    const content = parseStoredJson<Content>(this.storedText);
    if (content && this.source.isValid(content))
      this.store.setState({ content });
  }

  private async downloadContent(): Promise<void> {
    await this.ready;
    const cached = this.store.getState().content;
    let content;
    try {
      content = await this.source.downloadContent(
        this.dependencies.api,
        cached,
      );
    } catch (error) {
      this.store.setState({ hasFailed: true });
      throw error;
    }

    const text = JSON.stringify(content);
    // With full storage the content is still usable from memory, and the next refresh writes it.
    await this.writeText(text).catch(ignoreError);
    const isUnchanged = text === JSON.stringify(cached);
    this.store.setState({
      content: isUnchanged ? cached : content,
      hasFailed: false,
    });
    void this.imageTask.runNow();
  }

  private async writeText(text: string): Promise<void> {
    if (text === this.storedText) return;
    await this.dependencies.keyValueStore.setItem(this.key, text);
    this.storedText = text;
  }

  private async downloadImages(): Promise<void> {
    const { content } = this.store.getState();
    if (!content) return;
    const urls = this.source
      .listImageUrls(content)
      .filter((url) => url !== null);
    await this.dependencies.images.syncCollection(this.source.name, urls);
  }
}
