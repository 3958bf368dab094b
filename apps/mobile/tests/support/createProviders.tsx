import type { User } from "@crewgrid/api-client";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType, PropsWithChildren } from "react";

import { createSessionClient } from "../../api/createApiClient";
import { createQueryClient } from "../../api/createQueryClient";
import { AppContext } from "../../hooks/useAppContext";
import { createStores, hydrateStores } from "../../stores/createStores";
import { FakeDevice } from "./FakeDevice";

/** Returns a `wrapper` for a unit test: the app's contexts with a signed-in user, and no server. */
export async function createProviders(
  device = new FakeDevice(),
): Promise<ComponentType<PropsWithChildren>> {
  device.network.setOnline(false);
  const services = device.createServices("https://api.crewgrid.test");
  const stores = createStores(services);
  await hydrateStores(stores);
  stores.authentication
    .getState()
    .startSession({ accessToken: "token", user: { id: "user" } as User });

  const context = {
    services,
    stores,
    client: createSessionClient(services, stores.authentication),
  };
  const queryClient = createQueryClient(services.crashReporter);
  return ({ children }) => (
    <AppContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
