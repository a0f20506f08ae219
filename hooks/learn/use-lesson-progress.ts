import { createStore, useStore } from "zustand";

import { useRider } from "@/hooks/account/use-rider";
import type { LessonProgress } from "@/lib/api/types";

const GUEST_STORE = createStore(() => ({
  records: new Map<string, LessonProgress>(),
}));

/** Returns the rider's completed lessons, by lesson id. */
export function useLessonProgress(): ReadonlyMap<string, LessonProgress> {
  return useStore(useRider()?.lessonProgress.store ?? GUEST_STORE).records;
}
