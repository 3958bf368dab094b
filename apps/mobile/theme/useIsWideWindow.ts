import { useWindowDimensions } from "react-native";

import { sizes } from "./tokens";

/** True where the sidebar replaces the tab bar and dialogs replace bottom sheets. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= sizes.wideWindow;
}
