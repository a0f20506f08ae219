import type { Lesson, LessonProgress, RouteFeature } from "@/lib/api/types";

/** Most hazardous first. */
const FEATURES_BY_PRIORITY: readonly RouteFeature[] = [
  "busy_road",
  "roundabout",
  "traffic_signals",
  "bike_lane",
  "shared_path",
  "footpath",
];

/**
 * Returns the lessons about any of `features`: one incomplete lesson for each feature,
 * then the other incomplete ones, then the completed ones.
 */
export function selectRouteLessons(
  features: readonly RouteFeature[],
  lessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): Lesson[] {
  const matches = lessons.filter(({ route_features }) =>
    features.some((feature) => route_features.includes(feature)),
  );
  const incomplete = matches.filter(({ id }) => !progressByLessonId.has(id));
  const leading = FEATURES_BY_PRIORITY.filter((feature) =>
    features.includes(feature),
  ).flatMap(
    (feature) =>
      incomplete.find(({ route_features }) =>
        route_features.includes(feature),
      ) ?? [],
  );
  return Array.from(new Set(leading.concat(incomplete, matches)));
}
