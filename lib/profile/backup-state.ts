import type { SyncStatus } from "@/lib/sync/sync-engine";

export type BackupState =
  | "refusedChanges"
  | "unsentRides"
  | "expired"
  | "offline"
  | "syncing"
  | "failed"
  | "synced";

interface BackupInputs extends SyncStatus {
  isExpired: boolean;
  isOnline: boolean;
  refusedChangeCount: number;
  unsentRideCount: number;
}

/** Returns the state that matters most to the rider. Data that is only on this phone comes first. */
export function selectBackupState(inputs: BackupInputs): BackupState {
  if (inputs.refusedChangeCount > 0) return "refusedChanges";
  if (inputs.unsentRideCount > 0) return "unsentRides";
  if (inputs.isExpired) return "expired";
  if (!inputs.isOnline) return "offline";
  if (inputs.isPulling) return "syncing";
  if (inputs.hasFailed) return "failed";
  return inputs.hasCompletedFirstPull ? "synced" : "syncing";
}
