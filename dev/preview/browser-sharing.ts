import type { SharingService } from "@/lib/services";

/** Downloads the file, in place of the phone's share sheet. */
export const browserSharing: SharingService = {
  async shareFile({ uri, name }) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = name;
    link.click();
  },
};
