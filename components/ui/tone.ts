import type { ColorName } from "@/constants/theme";

export const TONE_COLORS = {
  neutral: { background: "inset", foreground: "muted" },
  accent: { background: "accentTint", foreground: "accent" },
  solid: { background: "accent", foreground: "onAccent" },
  warning: { background: "warningTint", foreground: "warning" },
  error: { background: "errorTint", foreground: "error" },
  gold: { background: "goldTint", foreground: "goldText" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
