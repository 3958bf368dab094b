import { useQueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState, type ReactElement, type ReactNode } from "react";

import { createPersistOptions } from "../../api/queryPersistence";
import { useAppContext } from "../../hooks/useAppContext";
import { useCurrentUser } from "../../hooks/useCurrentUser";

/** Restores and saves one account's offline cache. Its `key` must be the user id. */
export function AccountCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const { services, stores } = useAppContext();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const [persistOptions] = useState(() =>
    createPersistOptions(userId, services.storage, stores.authentication),
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
