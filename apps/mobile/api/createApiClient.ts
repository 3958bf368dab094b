import { createClient, type Client } from "@crewgrid/api-client";
import { CanceledError, type AxiosError, type InternalAxiosRequestConfig } from "axios";
import axiosRetry from "axios-retry";

import type { PlatformServices } from "../platform/PlatformServices";
import type { AuthenticationStore } from "../stores/authentication";
import { isNetworkError } from "./errors";

const REQUEST_TIMEOUT_MS = 20_000;
/** A 5 MB CV takes about 3 minutes at 256 kbit/s. */
export const FILE_TRANSFER_TIMEOUT_MS = 600_000;

type TransportServices = Pick<PlatformServices, "apiUrl" | "httpAdapter">;

export function formatAuthorization(accessToken: string): string {
  return `Bearer ${accessToken}`;
}

function hasIdempotencyKey(request: InternalAxiosRequestConfig | undefined): boolean {
  return Boolean(request?.headers.has("Idempotency-Key"));
}

/** Creates a client that is independent of the app's session. */
export function createApiClient(
  { apiUrl, httpAdapter }: TransportServices,
  accessToken?: string,
): Client {
  return createClient({
    baseURL: apiUrl,
    adapter: httpAdapter,
    headers: accessToken ? { Authorization: formatAuthorization(accessToken) } : {},
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    throwOnError: true,
  });
}

/** Creates a client that sends the current session's token, and ends that session on a 401. */
export function createSessionClient(
  services: TransportServices,
  authentication: AuthenticationStore,
): Client {
  function getAuthorization(): string | undefined {
    const { session } = authentication.getState();
    return session ? formatAuthorization(session.accessToken) : undefined;
  }

  function requireCurrentSession(request: InternalAxiosRequestConfig | undefined): void {
    if (request && request.headers.Authorization !== getAuthorization()) {
      throw new CanceledError("The session changed while the request was in flight");
    }
  }

  const client = createApiClient(services);
  const { interceptors } = client.instance;

  interceptors.request.use((request) => {
    // A retried request keeps the token of the account that first sent it.
    request.headers.Authorization ??= getAuthorization();
    return request;
  });

  interceptors.response.use(
    (response) => {
      requireCurrentSession(response.config);
      return response;
    },
    (error: AxiosError) => {
      requireCurrentSession(error.config);
      if (error.response?.status === 401 && getAuthorization()) {
        authentication.getState().expireSession();
      }
      throw error;
    },
  );

  axiosRetry(client.instance, {
    retries: 1,
    shouldResetTimeout: true,
    retryCondition: (error) => isNetworkError(error) && hasIdempotencyKey(error.config),
  });

  return client;
}
