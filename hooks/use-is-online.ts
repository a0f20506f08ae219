import { useStore } from "zustand";

import { useAppCore } from "./use-app-core";

export function useIsOnline(): boolean {
  return useStore(useAppCore().deviceStatus, (status) => status.isOnline);
}
