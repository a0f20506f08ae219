import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { GuidanceState } from "@/lib/guidance/guidance";

export function useGuidance<Selection>(
  selector: (state: GuidanceState) => Selection,
): Selection {
  return useStore(useAppCore().guidance.store, selector);
}
