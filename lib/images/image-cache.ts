import { Mutex, Semaphore } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { isRefusal } from "@/lib/api/api-error";
import type { PublicApi } from "@/lib/api/public-api";
import { ignoreError } from "@/lib/ignore-error";
import type { DeviceServices } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getDevicePath } from "@/lib/storage/storage-paths";

import { type CachedImage, getImagePath, readImageFile } from "./image-file";

/** The URLs that may have a file, by the name of the collection that uses them. */
type ImageIndex = Record<string, readonly string[]>;

const INDEX_KEY = getDevicePath("image-index");
const MAX_CONCURRENT_DOWNLOADS = 4;

/** Keeps the server's images as files, so that they open offline. A URL names one immutable version. */
export class ImageCache {
  /** The result of `openImage`, by URL. A missing image is replaced once it has been downloaded. */
  readonly store = createStore<Record<string, CachedImage>>(() => ({}));

  private readonly indexLock = new Mutex();
  private readonly downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private readonly downloadsByUrl = new Map<string, Promise<void>>();

  constructor(
    private readonly services: Pick<
      DeviceServices,
      "fileStore" | "keyValueStore"
    >,
    private readonly api: Pick<PublicApi, "downloadImage">,
  ) {}

  /** Puts `url` in `store`, downloading it ahead of the rest of its collection if necessary. Never rejects. */
  async openImage(url: string): Promise<void> {
    if (this.isOpen(url)) return;
    const image = await readImageFile(this.services.fileStore, url);
    if (image.kind === "missing") {
      await this.downloadOnce(url).catch(ignoreError);
      await this.publishImage(url);
    } else {
      this.store.setState({ [url]: image });
    }
  }

  /**
   * Makes `urls` the images of `collectionName`: removes the files that no collection uses any
   * more, and downloads those that are absent. Rejects if a retry could download more.
   */
  async syncCollection(
    collectionName: string,
    urls: readonly string[],
  ): Promise<void> {
    await this.indexLock.runExclusive(() =>
      this.updateIndex(collectionName, urls),
    );
    // Batches keep the queue short for `openImage`, and end the run at the first network failure.
    for (
      let index = 0;
      index < urls.length;
      index += MAX_CONCURRENT_DOWNLOADS
    ) {
      const batch = urls.slice(index, index + MAX_CONCURRENT_DOWNLOADS);
      await Promise.all(batch.map((url) => this.downloadIfAbsent(url)));
    }
  }

  private isOpen(url: string): boolean {
    const image = this.store.getState()[url];
    return image !== undefined && image.kind !== "missing";
  }

  private async publishImage(url: string): Promise<void> {
    const image = await readImageFile(this.services.fileStore, url);
    this.store.setState({ [url]: image });
  }

  /** Files are removed before the index is written, so that a kill leaves no file outside the index. */
  private async updateIndex(
    collectionName: string,
    urls: readonly string[],
  ): Promise<void> {
    const { fileStore, keyValueStore } = this.services;
    const previousIndex = parseStoredJson<ImageIndex>(
      await keyValueStore.getItem(INDEX_KEY).catch(ignoreError),
    );
    const previousUrls = previousIndex?.[collectionName] ?? [];
    if (shallow(previousUrls, urls)) return;

    const index = { ...previousIndex, [collectionName]: urls };
    const usedUrls = new Set(Object.values(index).flat());
    for (const url of previousUrls) {
      const path = getImagePath(url);
      if (path && !usedUrls.has(url)) await fileStore.removeFile(path);
    }
    await keyValueStore.setItem(INDEX_KEY, JSON.stringify(index));
  }

  private async downloadIfAbsent(url: string): Promise<void> {
    const path = getImagePath(url);
    if (path && !(await this.services.fileStore.getUri(path))) {
      await this.downloadOnce(url);
    }
  }

  /** Concurrent calls for one `url` share a request. */
  private downloadOnce(url: string): Promise<void> {
    const download =
      this.downloadsByUrl.get(url) ??
      this.downloadFile(url).finally(() => this.downloadsByUrl.delete(url));
    this.downloadsByUrl.set(url, download);
    return download;
  }

  private async downloadFile(url: string): Promise<void> {
    const path = getImagePath(url);
    if (!path) return;
    try {
      const bytes = await this.downloadSlots.runExclusive(() =>
        this.api.downloadImage(url),
      );
      await this.services.fileStore.write(path, bytes);
    } catch (error) {
      // An image that an editor has deleted must not block the others.
      if (isRefusal(error)) return;
      throw error;
    }
    if (url in this.store.getState()) await this.publishImage(url);
  }
}
