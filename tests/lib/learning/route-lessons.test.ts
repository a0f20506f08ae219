import { describe, expect, test } from "vitest";

import { selectRouteLessons } from "@/lib/learning/route-lessons";
import {
  createLessonFixture,
  createProgress,
} from "@/tests/support/lesson-fixtures";

const LESSONS = [
  createLessonFixture("Helmets"),
  createLessonFixture("Doors", { route_features: ["bike_lane", "busy_road"] }),
  createLessonFixture("Paths", { route_features: ["shared_path"] }),
  createLessonFixture("Entering", { route_features: ["roundabout"] }),
  createLessonFixture("Exiting", { route_features: ["roundabout"] }),
];

function selectIds(features, completedIds = []) {
  const progress = createProgress(completedIds);
  return selectRouteLessons(features, LESSONS, progress).map(({ id }) => id);
}

describe("selectRouteLessons", () => {
  test("selects a lesson once when several features match it", () => {
    expect(selectIds(["busy_road", "bike_lane"])).toEqual(["doors"]);
  });

  test("leads with one lesson for each feature, the most hazardous first", () => {
    const ids = selectIds(["shared_path", "roundabout"]);

    expect(ids).toEqual(["entering", "paths", "exiting"]);
  });

  test("puts completed lessons last", () => {
    const ids = selectIds(["bike_lane", "shared_path"], ["doors"]);

    expect(ids).toEqual(["paths", "doors"]);
  });
});
