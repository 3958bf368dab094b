import { useSegments } from "expo-router";

export const MODAL_ROUTE_GROUP = "(modals)";

/** True while the focused route is a modal editor. */
export function useIsModalRoute(): boolean {
  return useSegments().some((segment) => segment === MODAL_ROUTE_GROUP);
}
