import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FilterName, SearchFilters } from "../../hooks/search/useSearchParameters";
import { CATEGORY_OPTIONS } from "../../utils/categories";
import { COUNTRY_OPTIONS } from "../../utils/countries";
import { MEMBER_TYPE_OPTIONS } from "../../utils/memberTypes";
import { ChipBar } from "../ui/ChipBar";
import { FilterChip } from "../ui/FilterChip";
import { OrganizationFilterChip } from "./OrganizationFilterChip";

const OPTIONS = {
  category: CATEGORY_OPTIONS,
  country: COUNTRY_OPTIONS,
  memberType: MEMBER_TYPE_OPTIONS,
};

type SearchFilterBarProps = {
  filterNames: readonly FilterName[];
  filters: SearchFilters;
  onChange: (name: FilterName, value: string | undefined) => void;
};

export function SearchFilterBar({
  filterNames,
  filters,
  onChange,
}: SearchFilterBarProps): ReactElement {
  const { t } = useTranslation();

  // Filters in use come first, and the key scrolls the bar back to them when they change.
  const activeNames = filterNames.filter((name) => filters[name] !== undefined);
  const otherNames = filterNames.filter((name) => filters[name] === undefined);
  return (
    <ChipBar key={activeNames.join()}>
      {[...activeNames, ...otherNames].map((name) =>
        name === "employer" || name === "school" ? (
          <OrganizationFilterChip
            key={name}
            kind={name}
            value={filters[name]}
            onChange={(value) => onChange(name, value)}
          />
        ) : (
          <FilterChip
            key={name}
            label={t(`search.filters.${name}`)}
            options={OPTIONS[name]}
            value={filters[name]}
            onChange={(value) => onChange(name, value)}
          />
        ),
      )}
    </ChipBar>
  );
}
