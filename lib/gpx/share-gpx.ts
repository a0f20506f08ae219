import type { DeviceServices, FileStore } from "@/lib/services";
import { getDevicePath, getRiderPath } from "@/lib/storage/storage-paths";

import type { GpxFile } from "./gpx-file";

function getExportDirectory(riderId: string | undefined): string {
  return riderId ? getRiderPath(riderId, "exports") : getDevicePath("exports");
}

export function removeGpxExport(
  fileStore: FileStore,
  riderId: string | undefined,
): Promise<void> {
  return fileStore.removeDirectory(getExportDirectory(riderId));
}

/**
 * Opens the share sheet for `file`. The receiving app can read it after the sheet closes,
 * so it stays until the next export, or the deletion of a ride or of the account.
 */
export async function shareGpx(
  { fileStore, sharing }: Pick<DeviceServices, "fileStore" | "sharing">,
  file: GpxFile,
  riderId: string | undefined,
): Promise<void> {
  const path = `${getExportDirectory(riderId)}/${file.name}`;
  await removeGpxExport(fileStore, riderId);
  await fileStore.write(path, file.text);

  const uri = await fileStore.getUri(path);
  if (!uri) throw new Error(`path=${path} was removed before it was shared`);
  await sharing.shareFile({
    uri,
    name: file.name,
    mimeType: "application/gpx+xml",
  });
}
