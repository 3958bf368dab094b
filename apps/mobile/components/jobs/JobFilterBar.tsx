import type { JobFilter } from "@crewgrid/api-client";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { JOB_FILTERS, listActiveFilters } from "../../utils/jobs/filters";
import { Chip } from "../ui/Chip";
import { ChipBar } from "../ui/ChipBar";
import { JobFilterChip } from "./JobFilterChip";
import { JobFilterSheet } from "./JobFilterSheet";

type JobFilterBarProps = { filter: JobFilter; onChange: (filter: JobFilter) => void };

/** A chip that opens every filter, then the filters that are set, then the others. */
export function JobFilterBar({ filter, onChange }: JobFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = listActiveFilters(filter);
  const otherFilters = JOB_FILTERS.filter((definition) => !activeFilters.includes(definition));
  const count = activeFilters.length;
  return (
    <>
      {/* The key scrolls the bar back to its start, where a newly set filter moves. */}
      <ChipBar key={count}>
        <Chip
          icon={SlidersHorizontal}
          label={count > 0 ? String(count) : t("jobs.filters.title")}
          accessibilityLabel={count > 0 ? t("jobs.filters.activeCount", { count }) : undefined}
          isSelected={count > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        {[...activeFilters, ...otherFilters].map((definition) => (
          <JobFilterChip
            key={definition.name}
            definition={definition}
            filter={filter}
            onChange={onChange}
          />
        ))}
      </ChipBar>
      {isSheetOpen && (
        <JobFilterSheet
          initialFilter={filter}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
