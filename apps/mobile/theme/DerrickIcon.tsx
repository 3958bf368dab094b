import type { LucideIcon } from "lucide-react-native";
import { forwardRef } from "react";
import Svg, { Path } from "react-native-svg";

/** A drilling derrick on Lucide's grid, which has none. `LucideIcon` is a `forwardRef` type. */
export const DerrickIcon: LucideIcon = forwardRef(function DerrickIcon({ size, color }, _ref) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M4 21h16M6.5 21l4-18h3l4 18M9.2 9h5.6M7.8 15h8.4"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
