import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";

import { usePlatform } from "../../hooks/usePlatform";
import { usePreferences } from "../../hooks/usePreferences";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { SystemTheme } from "./SystemTheme";

/** The UI providers around every route. expo-router supplies the `SafeAreaProvider`. */
export function AppShell({ children }: { children?: ReactNode }): ReactElement {
  const { UiProvider } = usePlatform();
  const { appearance } = usePreferences();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <UiProvider>
      <ThemeProvider appearance={appearance}>
        <SystemTheme>{children}</SystemTheme>
      </ThemeProvider>
    </UiProvider>
  );
}
