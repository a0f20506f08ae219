import { shareAsync } from "expo-sharing";

import type { SharingService } from "@/lib/services";

export const sharing: SharingService = {
  // iOS takes the file's type from its extension.
  shareFile: ({ uri, name, mimeType }) =>
    shareAsync(uri, { mimeType, dialogTitle: name }),
};
