import type { Badge, CriterionType } from "@/lib/api/types";
import type { ContentSource } from "@/lib/content/content-store";

const CRITERION_ORDER: CriterionType[] = [
  "ride_count",
  "total_km",
  "single_ride_km",
  "total_co2_kg",
  "lesson_count",
  "topic_complete",
];

/** Orders riding before learning, then by threshold. Topic badges keep the server's order, which is the course's. */
function sortBadges(badges: readonly Badge[]): Badge[] {
  return [...badges].sort(
    (first, second) =>
      CRITERION_ORDER.indexOf(first.criterion_type) -
        CRITERION_ORDER.indexOf(second.criterion_type) ||
      first.threshold - second.threshold,
  );
}

/** The server omits a badge until its `published_at`, so a phone's clock can neither reveal nor delay one. */
export const BADGE_SOURCE: ContentSource<Badge[]> = {
  name: "badges",
  isValid: Array.isArray,
  downloadContent: async (api) => sortBadges(await api.listBadges()),
  listImageUrls: (badges) => badges.map(({ icon_url }) => icon_url),
};
