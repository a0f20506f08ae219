import { createRideFixture } from "./ride-fixtures";

export function createBadgeFixture(
  name,
  criterion_type,
  threshold,
  overrides = {},
) {
  return {
    id: name.toLowerCase().replaceAll(" ", "-"),
    name,
    description: `How to earn ${name}.`,
    icon_url: null,
    published_at: "2020-01-01T00:00:00.000Z",
    criterion_type,
    threshold,
    topic_id: null,
    archived_at: null,
    ...overrides,
  };
}

export const FIRST_RIDE = createBadgeFixture("First ride", "ride_count", 1);
export const TEN_RIDES = createBadgeFixture("Ten rides", "ride_count", 10);
export const BAY_RUN = createBadgeFixture("Bay Run", "single_ride_km", 7);
export const FIRST_LESSON = createBadgeFixture(
  "First lesson",
  "lesson_count",
  1,
);
export const GEAR_TOPIC = createBadgeFixture("Geared up", "topic_complete", 1, {
  topic_id: "gear",
});

export const GEAR_LESSONS = ["helmets", "lights"].map((id) => ({
  id,
  topic_id: "gear",
  title: id,
  cards: [{ text: "Check it before you ride.", image_url: null }],
  questions: [],
  route_features: [],
}));

/** Returns BadgeInputs. `earnedDates` holds `earned_at` by badge id. */
export function createBadgeInputs({
  badges,
  lessons = GEAR_LESSONS,
  rideMeters = [],
  completedLessonIds = [],
  earnedDates = {},
}) {
  return {
    badges,
    lessons,
    rides: rideMeters.map((distance_m) => createRideFixture({ distance_m })),
    lessonProgress: new Map(
      completedLessonIds.map((lesson_id) => [lesson_id, { lesson_id }]),
    ),
    earnedBadges: new Map(
      Object.entries(earnedDates).map(([badge_id, earned_at]) => [
        badge_id,
        { badge_id, earned_at },
      ]),
    ),
  };
}
