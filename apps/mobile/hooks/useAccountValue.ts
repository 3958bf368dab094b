import { useStore } from "zustand";

import type { AccountValuesStore } from "../stores/accountValues";
import { useAppContext } from "./useAppContext";
import { useCurrentUser } from "./useCurrentUser";

/** Setting `undefined` deletes the stored value, so that the default applies again. */
export type StoredState<Value> = [value: Value, setValue: (value: Value | undefined) => void];

export function useStoredValue<Value>(
  store: AccountValuesStore,
  key: string,
  defaultValue: Value,
): StoredState<Value> {
  const userId = useCurrentUser().id;
  const storedValue = useStore(store, ({ valuesByUserId }) => valuesByUserId[userId]?.[key]);

  function setValue(value: Value | undefined): void {
    store.getState().setValue(userId, key, value === defaultValue ? undefined : value);
  }

  return [storedValue === undefined ? defaultValue : (storedValue as Value), setValue];
}

/** A rarely written JSON value, such as recent searches, that lasts until the account signs out. */
export function useAccountValue<Value>(key: string, defaultValue: Value): StoredState<Value> {
  return useStoredValue(useAppContext().stores.accountValues, key, defaultValue);
}
