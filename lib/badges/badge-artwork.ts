import { BADGE_PART_COLORS } from "@/constants/badge-colors";
import { BADGE_FRAMES } from "@/constants/badge-frames";
import type { ColorScheme } from "@/constants/theme";
import type { Badge, Topic } from "@/lib/api/types";
import { formatNumber } from "@/lib/format/measurements";
import { i18n } from "@/lib/i18n";

/** The text on the face of a badge. */
interface BadgeInscription {
  value: string;
  unit?: string;
}

const PAINT_PATTERN = /\b(?:fill|stroke)\s*[=:]\s*["']?([^"';\s}]+)/g;
const HEX_COLOR_PATTERN = /#[0-9a-f]{6}/gi;

function findLockedColors(
  color: string,
): Record<ColorScheme, string> | undefined {
  return Object.values(BADGE_PART_COLORS).find(({ earned }) =>
    earned.includes(color.toUpperCase()),
  )?.locked;
}

function hasOnlyFrameColors(xml: string): boolean {
  const paints = Array.from(
    xml.matchAll(PAINT_PATTERN),
    ([, paint = ""]) => paint,
  );
  return (
    paints.length > 0 &&
    paints.every((paint) => paint === "none" || findLockedColors(paint))
  );
}

export function getFrameXml(badge: Badge): string {
  // A newer release, on the rider's other phone, can award a criterion type that has no frame here.
  return BADGE_FRAMES[badge.criterion_type] ?? BADGE_FRAMES.ride_count;
}

/** Returns `iconXml` in grey. An icon with colours of its own has no grey version, so the frame replaces it. */
export function createLockedXml(
  badge: Badge,
  iconXml: string | null,
  scheme: ColorScheme,
): string {
  const xml =
    iconXml && hasOnlyFrameColors(iconXml) ? iconXml : getFrameXml(badge);
  return xml.replace(
    HEX_COLOR_PATTERN,
    (color) => findLockedColors(color)?.[scheme] ?? color,
  );
}

/** Formats with up to two decimal places and no trailing zeros: "1,150", "42.2". */
export function formatBadgeAmount(amount: number): string {
  return formatNumber(amount, 2).replace(/\.?0{1,2}$/, "");
}

/** Returns the threshold, or for a topic badge the topic's position in `topics`. */
export function getInscription(
  badge: Badge,
  topics: readonly Topic[],
): BadgeInscription {
  const value = formatBadgeAmount(badge.threshold);
  switch (badge.criterion_type) {
    case "total_km":
    case "single_ride_km":
      return { value, unit: i18n.t("common.units.kilometres") };
    case "total_co2_kg":
      return { value, unit: i18n.t("common.units.kilograms") };
    case "topic_complete": {
      const topicIndex = topics.findIndex(({ id }) => id === badge.topic_id);
      return { value: topicIndex < 0 ? "" : String(topicIndex + 1) };
    }
    default:
      return { value };
  }
}
