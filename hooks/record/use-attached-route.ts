import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { AttachedRoute } from "@/lib/guidance/route-attachment";

export function useAttachedRoute(): AttachedRoute | null {
  return useStore(useAppCore().routeAttachment.store, (state) => state.route);
}
