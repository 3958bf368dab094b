import { useState, type CSSProperties, type ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import type { DatePickerProps } from "../PlatformServices";

// Without a maximum, browsers accept six-digit years.
const LATEST_DATE = "9999-12-31";

const transparentInputStyle: CSSProperties = {
  position: "absolute",
  boxSizing: "border-box",
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
};

/** Covers `children` with a transparent date input, which opens the browser's own calendar. */
export function DatePicker({
  value,
  onChange,
  minimumDate,
  maximumDate = LATEST_DATE,
  accessibilityLabel,
  children,
}: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={isFocused && styles.focusRing}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={accessibilityLabel}
        value={value ?? ""}
        min={minimumDate}
        max={maximumDate}
        style={{ ...transparentInputStyle, colorScheme: scheme }}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  focusRing: {
    borderRadius: radius.md,
    outlineWidth: 2,
    outlineStyle: "solid",
    outlineColor: colors.primary,
  },
}));
