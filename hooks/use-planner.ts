import { useStore } from "zustand";

import type { PlannerState } from "@/lib/routes/planner-state";

import { useAppCore } from "./use-app-core";

export function usePlanner<Selection>(
  selector: (state: PlannerState) => Selection,
): Selection {
  return useStore(useAppCore().planner.store, selector);
}
