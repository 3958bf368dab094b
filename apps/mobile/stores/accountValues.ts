import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { KeyValueStore } from "../platform/PlatformServices";
import type { PersistedStore } from "./PersistedStore";

type AccountValuesState = {
  valuesByUserId: Record<string, Record<string, unknown> | undefined>;
  /** `value` must be serializable as JSON. `undefined` deletes the entry. */
  setValue: (userId: string, key: string, value: unknown) => void;
  clearAccount: (userId: string) => void;
};

export type AccountValuesStore = PersistedStore<AccountValuesState>;

/** Creates a key-value store in which each account has its own entries. */
export function createAccountValuesStore(
  storageKey: string,
  storage: KeyValueStore,
): AccountValuesStore {
  return createStore<AccountValuesState>()(
    persist(
      (set) => ({
        valuesByUserId: {},
        setValue: (userId, key, value) =>
          set(({ valuesByUserId }) => ({
            valuesByUserId: {
              ...valuesByUserId,
              [userId]: { ...valuesByUserId[userId], [key]: value },
            },
          })),
        clearAccount: (userId) =>
          set(({ valuesByUserId }) => ({
            valuesByUserId: { ...valuesByUserId, [userId]: undefined },
          })),
      }),
      { name: storageKey, storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
}
