import { useStore } from "zustand";

import type { AuthenticationState } from "../stores/authentication";
import { useAppContext } from "./useAppContext";

export function useAuthentication<Value>(
  selectValue: (state: AuthenticationState) => Value,
): Value {
  return useStore(useAppContext().stores.authentication, selectValue);
}
