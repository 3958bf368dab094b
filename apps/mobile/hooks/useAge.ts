import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { formatAge } from "../utils/time";

/**
 * `formatAge` for an item of a tab, which can stay mounted for days. React Compiler would memoize a
 * direct call; this one is repeated on each render and when the app returns to the foreground.
 */
export function useAge(timestamp: string | null): string | null {
  return useSyncExternalStore(focusManager.subscribe, () => timestamp && formatAge(timestamp));
}
