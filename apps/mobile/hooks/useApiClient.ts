import type { Client } from "@crewgrid/api-client";

import { useAppContext } from "./useAppContext";

/** Returns the `client` argument for the functions of `@crewgrid/api-client`. */
export function useApiClient(): Client {
  return useAppContext().client;
}
