import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { usePreferences } from "../../hooks/usePreferences";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { SystemTheme } from "./SystemTheme";

/** The UI providers around every route. expo-router supplies the `SafeAreaProvider`. */
export function AppShell({ children }: { children?: ReactNode }): ReactElement {
  const { appearance } = usePreferences();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance={appearance}>
          <SystemTheme>{children}</SystemTheme>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
