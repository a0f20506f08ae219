import { describe, expect, test } from "vitest";

import { OVERLAY_THEMES, THEMES } from "@/constants/theme";

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_TEXT = [
  "text",
  "muted",
  "accent",
  "success",
  "warning",
  "error",
  "goldText",
];
const TEXT_BY_BACKGROUND = {
  page: STATUS_TEXT,
  card: STATUS_TEXT,
  raised: STATUS_TEXT,
  inset: ["text", "muted", "accent"],
  accentTint: ["text", "muted", "accent", "warning"],
  warningTint: ["text", "muted", "warning"],
  errorTint: ["text", "muted", "error"],
  goldTint: ["text", "muted", "goldText"],
  accent: ["onAccent"],
  error: ["onError"],
  position: ["onPosition"],
  featureCard: ["onFeature", "onFeatureMuted", "gold"],
};
const PAIRS = Object.entries(TEXT_BY_BACKGROUND).flatMap(
  ([background, names]) => names.map((name) => [name, background]),
);

/** Returns the sRGB channels of `hexColor`, composited over `backdropColor` if it has an alpha channel. */
function parseColor(hexColor, backdropColor) {
  const [red, green, blue, alpha] = hexColor
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255);
  if (alpha === undefined) return [red, green, blue];
  const backdrop = parseColor(backdropColor);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors, ...colorNames) {
  const luminances = colorNames.map((name) =>
    calculateLuminance(parseColor(colors[name], colors.card)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", THEMES.light],
  ["dark", THEMES.dark],
  ["light overlay", OVERLAY_THEMES.light],
  ["dark overlay", OVERLAY_THEMES.dark],
])("%s theme", (_, { colors }) => {
  test.each(PAIRS)(
    "gives %s on %s a contrast of at least 4.5",
    (textName, backgroundName) => {
      expect(
        calculateContrast(colors, textName, backgroundName),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
