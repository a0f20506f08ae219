import { useStore } from "zustand";

import type { GuidanceState } from "@/lib/guidance/guidance";

import { useAppCore } from "./use-app-core";

export function useGuidance<Selection>(
  selector: (state: GuidanceState) => Selection,
): Selection {
  return useStore(useAppCore().guidance.store, selector);
}
