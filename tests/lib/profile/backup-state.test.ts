import { expect, test } from "vitest";

import { selectBackupState } from "@/lib/profile/backup-state";

const SYNCED_INPUTS = {
  hasCompletedFirstPull: true,
  hasFailed: false,
  isExpired: false,
  isOnline: true,
  isPulling: false,
  refusedChangeCount: 0,
  unsentRideCount: 0,
};

test.each([
  ["synced", {}],
  ["syncing", { isPulling: true }],
  ["syncing", { hasCompletedFirstPull: false }],
  ["failed", { hasFailed: true, hasCompletedFirstPull: false }],
  ["offline", { isOnline: false, hasFailed: true }],
  ["expired", { isExpired: true, hasFailed: true }],
  ["unsentRides", { unsentRideCount: 1, isOnline: false }],
  ["refusedChanges", { refusedChangeCount: 1, unsentRideCount: 1 }],
])("selects %s for %j", (expectedState, overrides) => {
  expect(selectBackupState({ ...SYNCED_INPUTS, ...overrides })).toBe(
    expectedState,
  );
});
