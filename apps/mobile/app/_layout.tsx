import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { getStackOptions, renderScreenLayout } from "../components/shell/navigatorOptions";
import { ToastHost } from "../components/ui/ToastHost";
import { useSessionStatus } from "../hooks/useSessionStatus";

export { CrashScreen as ErrorBoundary } from "../components/shell/CrashScreen";

/**
 * When a guard closes, the router falls back to `(signed-in)`, whose layout redirects if necessary.
 * Routes outside the three groups are open to everyone.
 */
export default function RootLayout(): ReactElement {
  const status = useSessionStatus();

  return (
    <>
      <Stack screenOptions={getStackOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="(signed-in)" options={{ animation: "fade" }} />
        <Stack.Protected guard={status === "signed-out"}>
          <Stack.Screen name="(signed-out)" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={status === "onboarding"}>
          <Stack.Screen name="(onboarding)" options={{ animation: "fade" }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
