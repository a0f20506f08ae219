import type { Lesson, LessonProgress, RouteFeature } from "@/lib/api/types";

/** Returns the lessons about any of `features` in reading order, with the completed ones last. */
export function selectRouteLessons(
  features: readonly RouteFeature[],
  lessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): Lesson[] {
  const matches = lessons.filter(({ route_features }) =>
    features.some((feature) => route_features.includes(feature)),
  );
  return [
    ...matches.filter(({ id }) => !progressByLessonId.has(id)),
    ...matches.filter(({ id }) => progressByLessonId.has(id)),
  ];
}
