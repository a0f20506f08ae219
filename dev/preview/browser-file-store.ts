import type { FileStore } from "@/lib/services";
import { del, delMany, get, keys, set } from "idb-keyval";

/** Keeps each file as a blob in IndexedDB. */
export const browserFileStore: FileStore = {
  async readText(path) {
    const blob = await get<Blob>(path);
    return blob ? blob.text() : null;
  },

  write: (path, content) => set(path, new Blob([content as BlobPart])),

  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  removeFile: (path) => del(path),

  async removeDirectory(path) {
    const filePaths = await keys<string>();
    await delMany(
      filePaths.filter((filePath) => filePath.startsWith(`${path}/`)),
    );
  },
};
