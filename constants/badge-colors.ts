import type { ColorScheme } from "./theme";

interface BadgePartColors {
  /** The part's colours across the six frames. */
  earned: string[];
  locked: Record<ColorScheme, string>;
}

export const BADGE_PART_COLORS: Record<string, BadgePartColors> = {
  rim: { earned: ["#FFC629"], locked: { light: "#C4D0C8", dark: "#4A5A50" } },
  innerRim: {
    earned: ["#D9990B"],
    locked: { light: "#AEBBB3", dark: "#39463E" },
  },
  face: {
    earned: ["#0A7F5C", "#2670C4", "#C74726", "#4A7F1C", "#7551C6", "#B8336F"],
    locked: { light: "#EAF0EC", dark: "#27322C" },
  },
  shadedHalf: {
    earned: ["#006B4F", "#1C5CA8", "#AC381B", "#3A6A14", "#613FAE", "#9E255C"],
    locked: { light: "#DFE7E2", dark: "#202A24" },
  },
  glyph: { earned: ["#FFE07A"], locked: { light: "#526058", dark: "#B5C2BA" } },
};
