import type { JobFilter } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { spacing } from "../../theme/tokens";
import { type FilterDefinition, JOB_FILTERS } from "../../utils/jobs/filters";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/Sheet";
import { Column, Row } from "../ui/Stack";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { JobFilterChip, type JobFilterControlProps } from "./JobFilterChip";

const MAX_INLINE_OPTION_COUNT = 4;

const hasManyOptions = ({ options = [] }: FilterDefinition): boolean =>
  options.length > MAX_INLINE_OPTION_COUNT;

const SWITCH_FILTERS = JOB_FILTERS.filter(({ options }) => !options);
const PICKER_FILTERS = JOB_FILTERS.filter(hasManyOptions);
const INLINE_FILTERS = JOB_FILTERS.filter((filter) => filter.options && !hasManyOptions(filter));

/** Every option as a chip. A second press clears the filter. */
function InlineFilter({ definition, filter, onChange }: JobFilterControlProps): ReactElement {
  const { name, label, options } = definition;
  return (
    <Column>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label} style={{ columnGap: spacing.sm }}>
        {options?.map((option) => {
          const isSelected = option.value === filter[name];
          return (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, [name]: isSelected ? null : option.value })}
            />
          );
        })}
      </Row>
    </Column>
  );
}

type JobFilterSheetProps = {
  initialFilter: JobFilter;
  onApply: (filter: JobFilter) => void;
  onClose: () => void;
};

/** Collects several changes and applies them together, which costs one request. */
export function JobFilterSheet({
  initialFilter,
  onApply,
  onClose,
}: JobFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const controlProps = { filter, onChange: setFilter };

  function applyFilter(newFilter: JobFilter): void {
    onClose();
    onApply(newFilter);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("jobs.filters.title")}
      footer={
        <Row gap="md">
          <Button
            variant="neutral"
            label={t("jobs.filters.clear")}
            onPress={() => applyFilter({})}
          />
          <Button fill label={t("jobs.filters.apply")} onPress={() => applyFilter(filter)} />
        </Row>
      }
    >
      <Row wrap style={{ columnGap: spacing.sm }}>
        {PICKER_FILTERS.map((definition) => (
          <JobFilterChip key={definition.name} definition={definition} {...controlProps} />
        ))}
      </Row>
      {INLINE_FILTERS.map((definition) => (
        <InlineFilter key={definition.name} definition={definition} {...controlProps} />
      ))}
      <Column>
        {SWITCH_FILTERS.map(({ name, label, hint }) => (
          <SwitchRow
            key={name}
            title={label}
            subtitle={hint}
            value={Boolean(filter[name])}
            onChange={(isOn) => setFilter({ ...filter, [name]: isOn })}
          />
        ))}
      </Column>
    </Sheet>
  );
}
