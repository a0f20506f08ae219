import type { DeviceServices } from "@/lib/services";
import { getDevicePath, getRiderPath } from "@/lib/storage/storage-paths";

import type { GpxFile } from "./gpx-file";

/**
 * Opens the share sheet for `file`. The receiving app can read it after the sheet closes,
 * so it stays until the next export or the deletion of the account of `riderId`.
 */
export async function shareGpx(
  { fileStore, sharing }: Pick<DeviceServices, "fileStore" | "sharing">,
  file: GpxFile,
  riderId: string | undefined,
): Promise<void> {
  const directory = riderId
    ? getRiderPath(riderId, "exports")
    : getDevicePath("exports");
  const path = `${directory}/${file.name}`;
  await fileStore.removeDirectory(directory);
  await fileStore.write(path, file.text);

  const uri = await fileStore.getUri(path);
  if (!uri) throw new Error(`path=${path} was removed before it was shared`);
  await sharing.shareFile({
    uri,
    name: file.name,
    mimeType: "application/gpx+xml",
  });
}
