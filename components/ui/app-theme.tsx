import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { type ColorScheme, OVERLAY_THEMES, THEMES } from "@/constants/theme";
import { useAppCore } from "@/hooks/use-app-core";
import { ThemeContext } from "@/hooks/use-theme";

function useSelectedScheme(): ColorScheme {
  const appearance = useStore(
    useAppCore().settings,
    (settings) => settings.appearance,
  );
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return appearance === "system" ? systemScheme : appearance;
}

/** Provides the light or dark theme, from the appearance setting and the system. */
export function AppTheme({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeContext value={THEMES[useSelectedScheme()]}>{children}</ThemeContext>
  );
}

/** Provides the dark theme of views that float on the map. */
export function OverlayTheme({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeContext value={OVERLAY_THEMES[useSelectedScheme()]}>
      {children}
    </ThemeContext>
  );
}
