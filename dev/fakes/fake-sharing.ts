import type { SharedFile, SharingService } from "@/lib/services";

export class FakeSharing implements SharingService {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
