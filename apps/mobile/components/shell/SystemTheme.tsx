import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Appearance, Platform } from "react-native";

import { usePreferences } from "../../hooks/usePreferences";
import { useTheme } from "../../theme/useTheme";

/** Applies the app's theme to navigators, the window, and native keyboards and pickers. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = usePreferences();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  useEffect(() => {
    if (Platform.OS !== "web") {
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    }
  }, [appearance]);

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      {children}
    </NavigationThemeProvider>
  );
}
