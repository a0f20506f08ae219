import { useMemo } from "react";
import { useStore } from "zustand";

import { useUnits } from "@/hooks/account/use-profile";
import { useRides } from "@/hooks/history/use-rides";
import { useCourse } from "@/hooks/learn/use-course";
import { useLessonProgress } from "@/hooks/learn/use-lesson-progress";
import { useAppCore } from "@/hooks/use-app-core";
import type { Badge } from "@/lib/api/types";
import {
  type BadgeCollection,
  createBadgeCollection,
} from "@/lib/badges/badge-collection";
import {
  type BadgeInputs,
  type BadgeRide,
  previewRideBadges,
} from "@/lib/badges/badge-evaluation";
import type { ContentState } from "@/lib/content/content-store";

import { useEarnedBadges } from "./use-earned-badges";

export function useBadgeDefinitions(): ContentState<Badge[]> {
  return useStore(useAppCore().badgeDefinitions.store);
}

export function useBadgeInputs(): BadgeInputs {
  const badges = useBadgeDefinitions().content;
  const course = useCourse().content;
  const rides = useRides();
  const lessonProgress = useLessonProgress();
  const earnedBadges = useEarnedBadges();

  return useMemo(
    () => ({
      badges: badges ?? [],
      lessons: course?.lessons ?? [],
      rides,
      lessonProgress,
      earnedBadges,
    }),
    [badges, course, rides, lessonProgress, earnedBadges],
  );
}

export function useBadgeCollection(): BadgeCollection {
  const inputs = useBadgeInputs();
  const units = useUnits();
  return useMemo(() => createBadgeCollection(inputs, units), [inputs, units]);
}

/** Returns the badges that saving `draft` would award. */
export function useRideBadgePreview(draft: BadgeRide | null): Badge[] {
  const inputs = useBadgeInputs();
  return useMemo(
    () => (draft ? previewRideBadges(inputs, draft) : []),
    [inputs, draft],
  );
}
