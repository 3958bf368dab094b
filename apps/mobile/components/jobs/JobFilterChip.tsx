import type { JobFilter } from "@crewgrid/api-client";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

import type { FilterDefinition } from "../../utils/jobs/filters";
import { Chip } from "../ui/Chip";
import { FilterChip } from "../ui/FilterChip";

export type JobFilterControlProps = {
  definition: FilterDefinition;
  filter: JobFilter;
  onChange: (filter: JobFilter) => void;
};

export function JobFilterChip({
  definition,
  filter,
  onChange,
}: JobFilterControlProps): ReactElement {
  const { name, label, options } = definition;
  const value = filter[name];
  if (options) {
    return (
      <FilterChip
        label={label}
        options={options}
        value={value?.toString()}
        onChange={(newValue) => onChange({ ...filter, [name]: newValue })}
      />
    );
  }
  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={Boolean(value)}
      trailingIcon={value ? X : undefined}
      onPress={() => onChange({ ...filter, [name]: !value })}
    />
  );
}
