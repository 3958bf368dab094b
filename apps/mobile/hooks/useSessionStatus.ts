import { useAuthentication } from "./useAuthentication";

/** Each status has a route group of the same name in `app/`. */
type SessionStatus = "signed-out" | "onboarding" | "signed-in";

export function useSessionStatus(): SessionStatus {
  return useAuthentication(({ session }) => {
    if (!session) {
      return "signed-out";
    }
    return session.user.profile ? "signed-in" : "onboarding";
  });
}
