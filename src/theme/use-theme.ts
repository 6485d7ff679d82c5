import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { darkColors, lightColors, type Colors } from "./tokens";

export const ColorSchemeContext = createContext<"light" | "dark">("light");

export function useColors(): Colors {
  return use(ColorSchemeContext) === "dark" ? darkColors : lightColors;
}

/** Builds a style sheet for each colour scheme once. Returns the hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
