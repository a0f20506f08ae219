import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { ContentState } from "@/lib/content/content-store";
import type { Course } from "@/lib/learning/course";

export function useCourse(): ContentState<Course> {
  return useStore(useAppCore().course.store);
}
