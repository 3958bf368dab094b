import { StyleSheet } from "react-native";

import { darkTheme, lightTheme, type Theme } from "./tokens";
import { useTheme } from "./useTheme";

/** Builds a style sheet for each scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
