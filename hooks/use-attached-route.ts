import { useStore } from "zustand";

import type { AttachedRoute } from "@/lib/guidance/route-attachment";

import { useAppCore } from "./use-app-core";

export function useAttachedRoute(): AttachedRoute | null {
  return useStore(useAppCore().routeAttachment.store, (state) => state.route);
}
