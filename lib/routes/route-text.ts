import type { RouteOption, RouteWarning } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/durations";
import {
  formatDistance,
  formatElevation,
  formatShortDistance,
  type Units,
} from "@/lib/format/measurements";
import { i18n } from "@/lib/i18n";

import type { Place } from "./place";

/** The warnings that a card shows, most serious first. */
const CARD_WARNING_KINDS = [
  "busy_road",
  "motorway",
  "unsealed",
  "walk",
  "steps",
] as const;
const MAX_SHORT_WALK_METERS = 25;

/** Joins the parts of a one-line summary, and omits the missing ones. */
export function joinDetails(parts: readonly (string | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Returns "Station · Redfern". */
export function describePlaceKind({ kind, suburb }: Place): string {
  return joinDetails([i18n.t(`routes.placeKind.${kind}`), suburb]);
}

/** Returns "12 King Street · Newtown". */
export function describeAddress({ name, suburb }: Place): string {
  return joinDetails([name, suburb]);
}

/** Returns "185 m climb", or null where the route has no elevation data. */
export function describeClimb(
  { ascent_m }: RouteOption,
  units: Units,
): string | null {
  if (ascent_m === null) return null;
  const height = formatElevation(ascent_m, units).text;
  return i18n.t("routes.climb", { height });
}

/** Returns "Busy road for 1.6 km". */
export function describeWarning(
  { kind, count, distance_m }: RouteWarning,
  units: Units,
): string {
  const distance = formatShortDistance(distance_m, units).text;
  return i18n.t(`routes.warning.${kind}`, { count, distance });
}

function describeCardWarning(
  kind: (typeof CARD_WARNING_KINDS)[number],
  distanceMeters: number,
  units: Units,
  hasDistance: boolean,
): string {
  if (kind === "walk" && distanceMeters <= MAX_SHORT_WALK_METERS)
    return i18n.t("routes.shortWalk");
  const label = i18n.t(`routes.cardWarning.${kind}`);
  if (kind === "steps" || !hasDistance) return label;
  return `${label} ${formatShortDistance(distanceMeters, units).text}`;
}

/** Returns ["Busy road 300 m", "Walk 90 m", "Steps"]. Only the first `maxDistanceCount` state their length. */
export function listCardWarnings(
  option: RouteOption,
  units: Units,
  maxDistanceCount = Infinity,
): string[] {
  const labels: string[] = [];
  for (const kind of CARD_WARNING_KINDS) {
    const warning = option.warnings.find((other) => other.kind === kind);
    if (!warning) continue;
    const hasDistance = labels.length < maxDistanceCount;
    labels.push(
      describeCardWarning(kind, warning.distance_m, units, hasDistance),
    );
  }
  return labels;
}

/** Returns everything on an option's card, for screen readers. */
export function describeOption(
  option: RouteOption,
  units: Units,
  isSuited: boolean,
): string {
  const warnings = listCardWarnings(option, units);
  return [
    i18n.t(`routes.label.${option.label}`),
    i18n.t(`common.ability.${option.suited_to}`),
    isSuited ? i18n.t("routes.suitsYou") : null,
    formatDuration(option.duration_s),
    formatDistance(option.distance_m, units).text,
    describeClimb(option, units),
    warnings.join(", ") || i18n.t("routes.noBusyRoads"),
  ]
    .filter(Boolean)
    .join(", ");
}
