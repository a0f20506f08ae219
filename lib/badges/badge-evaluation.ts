import type { Badge, Lesson, LessonProgress, UserBadge } from "@/lib/api/types";
import { calculateRideTotals } from "@/lib/history/ride-totals";
import { calculateTopicProgress } from "@/lib/learning/course";
import { isLongEnoughToSave } from "@/lib/rides/ride-metrics";
import type { NewRide } from "@/lib/rides/ride-types";

export type BadgeRide = Pick<
  NewRide,
  "id" | "distance_m" | "moving_seconds" | "kcal" | "co2_saved_g"
>;

/** Everything that decides which badges a rider has, and how near the others are. */
export interface BadgeInputs {
  badges: readonly Badge[];
  lessons: readonly Lesson[];
  rides: readonly BadgeRide[];
  lessonProgress: ReadonlyMap<string, LessonProgress>;
  earnedBadges: ReadonlyMap<string, UserBadge>;
}

/** A badge that the rider can still earn. `value` and `target` are unrounded, in the unit of its threshold. */
export interface LockedBadge {
  badge: Badge;
  value: number;
  target: number;
  isCriterionMet: boolean;
}

/** Returns the value that each criterion type compares with a threshold. */
function measureCriteria({
  rides,
  lessonProgress,
}: BadgeInputs): Map<Badge["criterion_type"], number> {
  const totals = calculateRideTotals(rides);
  const longestMeters = rides.reduce(
    (meters, ride) => Math.max(meters, ride.distance_m),
    0,
  );
  return new Map([
    ["ride_count", totals.rideCount],
    ["total_km", totals.distanceMeters / 1000],
    ["single_ride_km", longestMeters / 1000],
    ["total_co2_kg", totals.co2SavedGrams / 1000],
    ["lesson_count", lessonProgress.size],
  ]);
}

function measureTopicBadge(
  badge: Badge,
  { lessons, lessonProgress }: BadgeInputs,
): LockedBadge {
  const topic = calculateTopicProgress(badge.topic_id, lessons, lessonProgress);
  return {
    badge,
    value: topic.completedCount,
    target: topic.lessonCount,
    isCriterionMet: topic.isComplete,
  };
}

/** Omits archived badges, and those whose criterion type is newer than this release. */
export function listLockedBadges(inputs: BadgeInputs): LockedBadge[] {
  const valuesByCriterion = measureCriteria(inputs);
  return inputs.badges
    .filter(
      ({ id, archived_at }) => !archived_at && !inputs.earnedBadges.has(id),
    )
    .flatMap((badge) => {
      if (badge.criterion_type === "topic_complete")
        return measureTopicBadge(badge, inputs);
      const value = valuesByCriterion.get(badge.criterion_type);
      if (value === undefined) return [];
      const target = badge.threshold;
      return { badge, value, target, isCriterionMet: value >= target };
    });
}

/** Returns the badges that the rider qualifies for and has not been awarded. */
export function evaluateBadges(inputs: BadgeInputs): Badge[] {
  return listLockedBadges(inputs)
    .filter(({ isCriterionMet }) => isCriterionMet)
    .map(({ badge }) => badge);
}

/** Returns the badges that saving `draft` would award. */
export function previewRideBadges(
  inputs: BadgeInputs,
  draft: BadgeRide,
): Badge[] {
  if (!isLongEnoughToSave(draft)) return [];
  // The draft is already among the rides while its save is finishing.
  const otherRides = inputs.rides.filter(({ id }) => id !== draft.id);
  return evaluateBadges({ ...inputs, rides: [...otherRides, draft] });
}
