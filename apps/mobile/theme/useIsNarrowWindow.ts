import { useWindowDimensions } from "react-native";

import { sizes } from "./tokens";

/** True on the smallest phones, and wherever large text leaves as little width. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowWindow;
}
