import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { PlannerState } from "@/lib/routes/planner-state";

export function usePlanner<Selection>(
  selector: (state: PlannerState) => Selection,
): Selection {
  return useStore(useAppCore().planner.store, selector);
}
