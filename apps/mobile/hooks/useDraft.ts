import { useStoredValue, type StoredState } from "./useAccountValue";
import { useAppContext } from "./useAppContext";

/** Unsent input outside a form, such as a chat message. A form passes `draftKey` to `useApiForm`. */
export function useDraft<Value>(key: string, defaultValue: Value): StoredState<Value> {
  return useStoredValue(useAppContext().stores.drafts, key, defaultValue);
}
