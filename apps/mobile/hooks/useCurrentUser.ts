import type { User } from "@crewgrid/api-client";

import { useAuthentication } from "./useAuthentication";

/** Returns the stored user without a request. Screens that are open to everyone use `useSession`. */
export function useCurrentUser(): User {
  const user = useAuthentication(({ session }) => session?.user);
  if (!user) {
    throw new Error("useCurrentUser was called without a session");
  }
  return user;
}
