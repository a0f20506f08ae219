/** Android selects a bundled font by family name alone, so each weight is a family. */
export const FONT_FAMILIES = {
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  textTransform?: "uppercase";
  fontVariant?: ["tabular-nums"];
  /** Upper limit of the system's font scale. Large type, fixed chrome and text over a map have one. */
  maxScale?: number;
}

export const TYPE_STYLES = {
  speed: {
    fontSize: 64,
    lineHeight: 68,
    weight: "extrabold",
    letterSpacing: -2,
    fontVariant: ["tabular-nums"],
    maxScale: 1,
  },
  pageTitle: {
    fontSize: 28,
    lineHeight: 34,
    weight: "bold",
    letterSpacing: -0.5,
    maxScale: 1.4,
  },
  figureLarge: {
    fontSize: 28,
    lineHeight: 34,
    weight: "extrabold",
    letterSpacing: -0.5,
    fontVariant: ["tabular-nums"],
    maxScale: 1.4,
  },
  figure: {
    fontSize: 22,
    lineHeight: 28,
    weight: "bold",
    letterSpacing: -0.5,
    fontVariant: ["tabular-nums"],
    maxScale: 1.6,
  },
  sheetTitle: {
    fontSize: 20,
    lineHeight: 26,
    weight: "extrabold",
    letterSpacing: -0.2,
    maxScale: 1.75,
  },
  section: { fontSize: 17, lineHeight: 22, weight: "extrabold" },
  button: { fontSize: 17, lineHeight: 22, weight: "bold" },
  reading: { fontSize: 17, lineHeight: 25, weight: "medium" },
  row: { fontSize: 16, lineHeight: 22, weight: "semibold" },
  body: { fontSize: 15, lineHeight: 21, weight: "medium" },
  secondary: { fontSize: 13, lineHeight: 18, weight: "medium" },
  barTitle: { fontSize: 15, lineHeight: 20, weight: "semibold", maxScale: 1.3 },
  rowDetail: {
    fontSize: 13,
    lineHeight: 17,
    weight: "semibold",
    maxScale: 1.3,
  },
  label: { fontSize: 12, lineHeight: 16, weight: "semibold" },
  tabLabel: { fontSize: 12, lineHeight: 15, weight: "medium", maxScale: 1.2 },
  mapHeading: {
    fontSize: 20,
    lineHeight: 25,
    weight: "extrabold",
    maxScale: 1.3,
  },
  mapTitle: { fontSize: 16, lineHeight: 21, weight: "bold", maxScale: 1.4 },
  mapDetail: { fontSize: 13, lineHeight: 16, weight: "medium", maxScale: 1.5 },
  mapCredit: { fontSize: 11, lineHeight: 13, weight: "medium", maxScale: 1 },
  unit: { fontSize: 11, lineHeight: 14, weight: "semibold" },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    weight: "extrabold",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_STYLES;
