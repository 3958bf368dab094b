import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and with large text. */
export function useIsNarrowHeader(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
