export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  page: "#F5F8F6",
  card: "#FFFFFF",
  raised: "#FFFFFF",
  inset: "#EAF0EC",
  text: "#16211C",
  muted: "#526058",
  border: "#C4D0C8",
  divider: "#DFE5E1",
  accent: "#006B4F",
  onAccent: "#FFFFFF",
  accentTint: "#E5F0ED",
  success: "#137A3A",
  warning: "#9A5200",
  warningTint: "#FFEFDF",
  error: "#B42318",
  onError: "#FFFFFF",
  errorTint: "#FDEBE8",
  gold: "#FFC629",
  goldText: "#755400",
  goldTint: "#FFF6D9",
  featureCard: "#00573F",
  onFeature: "#FFFFFF",
  onFeatureMuted: "#C9E8DA",
  featureTrack: "#FFFFFF52",
  overlay: "#142019",
  dashboard: "#07110B",
  scrim: "#07100A99",
  mapBackground: "#EEF2ED",
  mapPark: "#D9EAD5",
  mapWater: "#BCDCE8",
  mapRoad: "#FFFFFF",
  mapRoadCasing: "#D7DFD8",
  roadCycleway: "#0A9464",
  roadQuiet: "#2F86D6",
  roadModerate: "#DD7314",
  roadBusy: "#B42318",
  roadWalk: "#7A5AC8",
  routeUnselected: "#8B9890",
  routeCasing: "#FFFFFF",
  routeAhead: "#1D66D6",
  routePassed: "#A9C6F0",
  liveTrack: "#00E676",
  trackCasing: "#05261A",
  position: "#1D66D6",
  onPosition: "#FFFFFF",
  illustrationSky: "#E1F1F4",
  illustrationBackdrop: "#E1F1F4",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: "#101512",
  card: "#18201C",
  raised: "#202A24",
  inset: "#0B100D",
  text: "#F4F8F5",
  muted: "#B5C2BA",
  border: "#4A5A50",
  divider: "#344039",
  accent: "#35D39B",
  onAccent: "#05261A",
  accentTint: "#1B3229",
  success: "#4ADE80",
  warning: "#F9B44D",
  warningTint: "#2F2F21",
  error: "#FF776D",
  onError: "#38100C",
  errorTint: "#2F2924",
  goldText: "#FFD45C",
  goldTint: "#2B2612",
  featureCard: "#0D3B2C",
  overlay: "#07100A",
  mapBackground: "#1B2420",
  mapPark: "#1B2F25",
  mapWater: "#12303F",
  mapRoad: "#36443C",
  mapRoadCasing: "#161E1A",
  roadCycleway: "#35D39B",
  roadQuiet: "#6CB6FF",
  roadModerate: "#FF9F4A",
  roadBusy: "#FF5470",
  roadWalk: "#BBA2FF",
  routeUnselected: "#76857C",
  routeCasing: "#07100A",
  routeAhead: "#4C9AFF",
  routePassed: "#27496F",
  // The dark theme's status bar is light, and would be unreadable on the sky.
  illustrationBackdrop: "#101512",
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", colors: LIGHT_COLORS },
  dark: { scheme: "dark", colors: DARK_COLORS },
};

function createOverlayTheme({ overlay }: Colors): Theme {
  const translucentWhite = "#FFFFFF24";
  return {
    scheme: "dark",
    colors: {
      ...DARK_COLORS,
      card: overlay,
      border: translucentWhite,
      divider: translucentWhite,
      inset: translucentWhite,
    },
  };
}

/** Themes for views that float on the map. They are dark in both schemes. */
export const OVERLAY_THEMES: Record<ColorScheme, Theme> = {
  light: createOverlayTheme(LIGHT_COLORS),
  dark: createOverlayTheme(DARK_COLORS),
};

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  cardGap: 10,
  md: 12,
  card: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  tile: 10,
  card: 14,
  dashboard: 20,
  sheet: 24,
  pill: 999,
} as const;

export const SIZE = {
  touchTarget: 44,
  button: 52,
  header: 58,
  tag: 22,
  progressBar: 8,
} as const;

/** Only views that float on the map have a shadow. */
export const OVERLAY_SHADOW = "0 4px 14px rgba(0, 0, 0, 0.18)";

export const PRESSED_OPACITY = 0.7;
