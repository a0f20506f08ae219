/** Version of the formats under every key and file path. Raising it requires a migration. */
const STORAGE_VERSION = "v1";

/** Returns the key or file path of data that all riders on the device share. */
export function getDevicePath(name: string): string {
  return `${STORAGE_VERSION}/device/${name}`;
}

/** Returns the key prefix and directory that hold all of one rider's data. */
export function getRiderRoot(riderId: string): string {
  return `${STORAGE_VERSION}/riders/${riderId}`;
}

/** Returns the key or file path of data that belongs to `riderId`. */
export function getRiderPath(riderId: string, name: string): string {
  return `${getRiderRoot(riderId)}/${name}`;
}
