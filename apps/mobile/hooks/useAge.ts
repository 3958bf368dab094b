import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import type { Unsubscribe } from "../platform/PlatformServices";
import { formatAge, formatTimeAgo, type Timestamp } from "../utils/time";

// React Compiler memoizes a direct call to a formatter, so its text would never change.

const TICK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers do not run while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The result of `formatTimestamp`, which stays current while the component is mounted. */
export function useAge(timestamp: Timestamp | null, formatTimestamp = formatAge): string | null {
  return useSyncExternalStore(subscribeToClock, () =>
    timestamp === null ? null : formatTimestamp(timestamp),
  );
}

/** The result of `formatTimeAgo`, which stays current while the component is mounted. */
export function useTimeAgo(timestamp: Timestamp): string {
  return useSyncExternalStore(subscribeToClock, () => formatTimeAgo(timestamp));
}
