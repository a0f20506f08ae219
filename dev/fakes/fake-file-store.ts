import type { FileStore } from "@/lib/services";

export class FakeFileStore implements FileStore {
  constructor(readonly files = new Map<string, string | Uint8Array>()) {}

  async readText(path: string): Promise<string | null> {
    const content = this.files.get(path);
    if (content === undefined) return null;
    return typeof content === "string"
      ? content
      : new TextDecoder().decode(content);
  }

  async write(path: string, content: string | Uint8Array): Promise<void> {
    this.files.set(path, content);
  }

  async getUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async removeFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async removeDirectory(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) await this.removeFile(filePath);
    }
  }
}
