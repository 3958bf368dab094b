import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { KeyValueStore } from "../platform/PlatformServices";
import type { Appearance } from "../theme/ThemeProvider";
import type { PersistedStore } from "./PersistedStore";

/** Preferences belong to the device, so they survive a sign-out. */
export type Preferences = {
  appearance: Appearance;
  isHapticsEnabled: boolean;
  isDataSaverEnabled: boolean;
};

export type PreferencesState = Preferences & {
  updatePreferences: (changes: Partial<Preferences>) => void;
};

export function createPreferencesStore(storage: KeyValueStore): PersistedStore<PreferencesState> {
  return createStore<PreferencesState>()(
    persist(
      (set) => ({
        appearance: "system",
        isHapticsEnabled: true,
        isDataSaverEnabled: false,
        updatePreferences: (changes) => set(changes),
      }),
      {
        name: "crewgrid.preferences",
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
