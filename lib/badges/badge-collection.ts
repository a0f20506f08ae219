import type { Badge, Lesson } from "@/lib/api/types";
import type { Units } from "@/lib/format/measurements";

import {
  type BadgeInputs,
  listLockedBadges,
  type LockedBadge,
} from "./badge-evaluation";
import { type BadgeProgress, describeProgress } from "./badge-progress";

interface EarnedEntry {
  status: "earned";
  badge: Badge;
  earnedAt: string;
}

export interface LockedEntry {
  status: "locked";
  badge: Badge;
  progress: BadgeProgress;
}

export type BadgeEntry = EarnedEntry | LockedEntry;

/** The badges that one rider can see. */
export interface BadgeCollection {
  /** By criterion type, then threshold. */
  entries: BadgeEntry[];
  /** Newest first. */
  earned: EarnedEntry[];
  /** Nearest to its target first. */
  locked: LockedEntry[];
}

export interface LadderStep {
  badge: Badge;
  status: "earned" | "next" | "locked";
}

const LADDER_STEP_COUNT = 4;

function calculateCompletedShare({ value, target }: LockedBadge): number {
  return target > 0 ? value / target : -1;
}

export function createBadgeCollection(
  inputs: BadgeInputs,
  units: Units,
): BadgeCollection {
  const earned = inputs.badges
    .flatMap((badge): EarnedEntry[] => {
      const earnedAt = inputs.earnedBadges.get(badge.id)?.earned_at;
      return earnedAt ? [{ status: "earned", badge, earnedAt }] : [];
    })
    .sort(
      (first, second) =>
        Date.parse(second.earnedAt) - Date.parse(first.earnedAt),
    );
  const locked = listLockedBadges(inputs)
    .sort(
      (first, second) =>
        calculateCompletedShare(second) - calculateCompletedShare(first),
    )
    .map((lockedBadge): LockedEntry => ({
      status: "locked",
      badge: lockedBadge.badge,
      progress: describeProgress(lockedBadge, units),
    }));

  const entriesById = new Map(
    [...earned, ...locked].map((entry) => [entry.badge.id, entry]),
  );
  const entries = inputs.badges.flatMap(({ id }) => entriesById.get(id) ?? []);
  return { entries, earned, locked };
}

/** Returns `badge` among its neighbours of the same criterion type, from the lowest threshold. */
export function listLadderSteps(
  { entries }: BadgeCollection,
  badge: Badge,
): LadderStep[] {
  const series = entries.filter(
    (entry) => entry.badge.criterion_type === badge.criterion_type,
  );
  const nextEntry = series.find(({ status }) => status === "locked");
  const badgeIndex = series.findIndex((entry) => entry.badge.id === badge.id);
  const startIndex = Math.max(
    0,
    Math.min(badgeIndex - 1, series.length - LADDER_STEP_COUNT),
  );
  return series
    .slice(startIndex, startIndex + LADDER_STEP_COUNT)
    .map((entry) => ({
      badge: entry.badge,
      status: entry === nextEntry ? "next" : entry.status,
    }));
}

export function isLearningBadge({ criterion_type }: Badge): boolean {
  return (
    criterion_type === "lesson_count" || criterion_type === "topic_complete"
  );
}

/** Returns the first incomplete lesson that counts towards a learning badge. */
export function findLessonForBadge(
  badge: Badge,
  { lessons, lessonProgress }: Pick<BadgeInputs, "lessons" | "lessonProgress">,
): Lesson | undefined {
  return lessons.find(
    ({ id, topic_id }) =>
      !lessonProgress.has(id) &&
      (!badge.topic_id || badge.topic_id === topic_id),
  );
}
