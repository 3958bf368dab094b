import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { darkTheme, lightTheme } from "./tokens";
import { ThemeContext } from "./useTheme";

export type Appearance = "system" | "light" | "dark";

type ThemeProviderProps = { appearance: Appearance; children: ReactNode };

/** Providers nest: a navy surface wraps its content in `appearance="dark"`. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
