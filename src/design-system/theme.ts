import { createContext, use } from "react";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { PALETTES, type Palette, type ThemeName } from "./palette";

export const ThemeContext = createContext<ThemeName>("light");

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Palette {
  return PALETTES[use(ThemeContext)];
}

/** Builds the styles of both themes once, and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Palette) => Styles): () => Styles {
  const stylesByTheme = { light: buildStyles(PALETTES.light), dark: buildStyles(PALETTES.dark) };
  // biome-ignore lint/correctness/noComponentHookFactories: called at module scope only, so each hook has a stable identity.
  return function useStyles() {
    return stylesByTheme[use(ThemeContext)];
  };
}
