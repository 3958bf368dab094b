import type { ReactElement } from "react";

import { Chip } from "./Chip";
import { ChipBar } from "./ChipBar";

type ChoiceChipsProps<Value extends string> = {
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: NoInfer<Value>) => void;
};

/** Switches between the lists of one tab. */
export function ChoiceChips<Value extends string>({
  values,
  value,
  getLabel,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipBar>
      {values.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipBar>
  );
}
