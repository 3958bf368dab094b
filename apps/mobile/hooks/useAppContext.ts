import type { Client } from "@crewgrid/api-client";
import { createContext, useContext } from "react";

import type { PlatformServices } from "../platform/PlatformServices";
import type { Stores } from "../stores/createStores";

type AppContextValue = { services: PlatformServices; stores: Stores; client: Client };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) {
    throw new Error("useAppContext was called outside the component that createApp returns");
  }
  return context;
}
