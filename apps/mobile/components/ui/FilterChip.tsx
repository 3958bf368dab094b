import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "./Chip";
import type { Option } from "./OptionRow";
import { OptionSheet } from "./OptionSheet";

type FilterChipProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** Opens its options while unset; once set, shows the chosen option and clears it on a press. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      {selectedOption ? (
        <Chip
          isSelected
          label={selectedOption.label}
          accessibilityLabel={t("common.clearNamed", { name: selectedOption.label })}
          trailingIcon={X}
          onPress={() => onChange(undefined)}
        />
      ) : (
        <Chip label={label} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      )}
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
