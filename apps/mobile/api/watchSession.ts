import { logout } from "@crewgrid/api-client";
import { onlineManager, type QueryClient } from "@tanstack/react-query";

import type { PlatformServices, Unsubscribe } from "../platform/PlatformServices";
import type { AuthenticationStore } from "../stores/authentication";
import { createApiClient } from "./createApiClient";
import { getQueryCacheKey } from "./queryPersistence";

/** Discards an account's cache when its session ends, and delivers sign-outs to the server. */
export function watchSession(
  services: PlatformServices,
  authentication: AuthenticationStore,
  queryClient: QueryClient,
): Unsubscribe {
  async function revokeToken(accessToken: string): Promise<void> {
    const client = createApiClient(services, accessToken);
    const { error, status } = await logout({ client, throwOnError: false });
    // After any other failure, the token stays queued until the next reconnection or start.
    if (!error || status === 401) {
      authentication.getState().confirmRevocation(accessToken);
    }
  }

  function revokeQueuedTokens(): void {
    if (onlineManager.isOnline()) {
      authentication.getState().tokensToRevoke.forEach(revokeToken);
    }
  }

  const unsubscribeFromSession = authentication.subscribe((state, previousState) => {
    const previousUserId = previousState.session?.user.id;
    if (previousUserId && previousUserId !== state.session?.user.id) {
      queryClient.clear();
      void services.storage.removeItem(getQueryCacheKey(previousUserId));
    }
    if (state.tokensToRevoke.length > previousState.tokensToRevoke.length) {
      revokeQueuedTokens();
    }
  });
  const unsubscribeFromConnectivity = onlineManager.subscribe(revokeQueuedTokens);

  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
  };
}
