import { useStore } from "zustand";

import type { ContentState } from "@/lib/content/content-store";
import type { Course } from "@/lib/learning/course";

import { useAppCore } from "./use-app-core";

export function useCourse(): ContentState<Course> {
  return useStore(useAppCore().course.store);
}
