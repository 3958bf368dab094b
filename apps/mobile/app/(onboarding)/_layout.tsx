import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useAuthentication } from "../../hooks/useAuthentication";

export default function OnboardingLayout(): ReactElement | null {
  const userId = useAuthentication(({ session }) => session?.user.id);
  return userId ? <Stack key={userId} screenOptions={{ headerShown: false }} /> : null;
}
