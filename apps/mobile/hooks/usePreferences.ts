import { useStore } from "zustand";

import type { PreferencesState } from "../stores/preferences";
import { useAppContext } from "./useAppContext";

export function usePreferences(): PreferencesState {
  return useStore(useAppContext().stores.preferences);
}
