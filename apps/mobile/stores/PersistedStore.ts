import type { StoreApi } from "zustand";

/** A store that holds its initial state until `persist.rehydrate` loads the stored one. */
export type PersistedStore<State> = StoreApi<State> & {
  persist: { rehydrate: () => Promise<void> | void };
};
