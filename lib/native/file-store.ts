import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/lib/services";

export const fileStore: FileStore = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  async write(path, content) {
    // A process kill during the write leaves only the temporary file incomplete.
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async removeFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
