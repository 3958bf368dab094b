import { useAuthentication } from "./useAuthentication";

export function useAccessToken(): string | null {
  return useAuthentication(({ session }) => session?.accessToken ?? null);
}
