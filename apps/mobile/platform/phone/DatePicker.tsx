import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { Touchable } from "../../components/ui/Touchable";
import { t } from "../../i18n";
import { useTheme } from "../../theme/useTheme";
import type { DatePickerProps } from "../PlatformServices";

// `parseISO` and `lightFormat` both use local time, so a date never shifts with the time zone.
function parseOptionalDate(value: string | null | undefined): Date | undefined {
  return value ? parseISO(value) : undefined;
}

export function DatePicker({
  value,
  onChange,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  children,
}: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: Date): void {
    setIsOpen(false);
    onChange(lightFormat(date, "yyyy-MM-dd"));
  }

  return (
    <>
      <Touchable role="button" aria-label={accessibilityLabel} onPress={openPicker}>
        {children}
      </Touchable>
      <DateTimePickerModal
        mode="date"
        isVisible={isOpen}
        date={parseOptionalDate(value)}
        minimumDate={parseOptionalDate(minimumDate)}
        maximumDate={parseOptionalDate(maximumDate)}
        isDarkModeEnabled={scheme === "dark"}
        themeVariant={scheme}
        confirmTextIOS={t("common.done")}
        cancelTextIOS={t("common.cancel")}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
