import type { PlatformServices } from "../platform/PlatformServices";
import { createAccountValuesStore, type AccountValuesStore } from "./accountValues";
import { createAuthenticationStore, type AuthenticationStore } from "./authentication";
import type { PersistedStore } from "./PersistedStore";
import { createPreferencesStore, type PreferencesState } from "./preferences";

export type Stores = {
  authentication: AuthenticationStore;
  preferences: PersistedStore<PreferencesState>;
  drafts: AccountValuesStore;
  accountValues: AccountValuesStore;
};

export function createStores(services: PlatformServices): Stores {
  return {
    authentication: createAuthenticationStore(services),
    preferences: createPreferencesStore(services.storage),
    drafts: createAccountValuesStore("crewgrid.drafts", services.storage),
    accountValues: createAccountValuesStore("crewgrid.account-values", services.storage),
  };
}

/** A store whose entry is unreadable keeps its initial state, and does not affect the others. */
export async function hydrateStores(stores: Stores): Promise<void> {
  await Promise.all(Object.values(stores).map((store) => store.persist.rehydrate()));
}
