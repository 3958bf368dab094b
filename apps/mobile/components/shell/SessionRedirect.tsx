import { useRouter, useSegments, useUnstableGlobalHref } from "expo-router";
import { useEffect } from "react";

import { useAuthentication } from "../../hooks/useAuthentication";
import { useSessionStatus } from "../../hooks/useSessionStatus";

/** Leaves a signed-in route for sign-in or onboarding, and can remember the route for afterwards. */
export function SessionRedirect({ shouldRememberLink }: { shouldRememberLink: boolean }): null {
  const router = useRouter();
  const link = useUnstableGlobalHref();
  const [routeGroup] = useSegments();
  const status = useSessionStatus();
  const hasExpired = useAuthentication((state) => state.hasExpired);
  const setPendingLink = useAuthentication((state) => state.setPendingLink);

  const signInPath = hasExpired ? "/sign-in" : "/welcome";
  const destination = status === "onboarding" ? "/onboarding" : signInPath;

  useEffect(() => {
    // `link` still describes the previous route in the render that mounts this one.
    if (routeGroup !== "(signed-in)") {
      return;
    }
    if ((shouldRememberLink || hasExpired) && link !== "/") {
      setPendingLink(link);
    }
    router.dismissTo(destination, { withAnchor: hasExpired });
  }, [destination, hasExpired, link, routeGroup, router, setPendingLink, shouldRememberLink]);

  return null;
}
