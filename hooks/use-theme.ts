import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type Colors, type Theme, THEMES } from "@/constants/theme";

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is created once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles =
      stylesByColors.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
