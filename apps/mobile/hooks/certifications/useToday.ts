import { focusManager } from "@tanstack/react-query";
import { startOfToday } from "date-fns/startOfToday";
import { useSyncExternalStore } from "react";

const getStartOfTodayMs = (): number => startOfToday().getTime();

/** The local date, read again when the app returns to the foreground, as a tab stays mounted. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(focusManager.subscribe, getStartOfTodayMs));
}
