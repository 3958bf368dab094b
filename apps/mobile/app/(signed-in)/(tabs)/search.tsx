import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanySearchResults } from "../../../components/companies/CompanySearchResults";
import { CreateCompanyRow } from "../../../components/companies/CreateCompanyRow";
import { JobSearchResults } from "../../../components/jobs/JobSearchResults";
import { TabScreen } from "../../../components/layout/TabScreen";
import { ProjectList } from "../../../components/projects/ProjectList";
import { PeopleSearchResults } from "../../../components/search/PeopleSearchResults";
import { RecentSearches } from "../../../components/search/RecentSearches";
import { SearchFilterBar } from "../../../components/search/SearchFilterBar";
import { SuggestionList } from "../../../components/search/SuggestionList";
import { RowGroup } from "../../../components/ui/RowGroup";
import { SearchField } from "../../../components/ui/SearchField";
import { TopTabs } from "../../../components/ui/TopTabs";
import { hasAnyFilter, SEARCH_SECTIONS } from "../../../hooks/search/useSearchParameters";
import { useSearchScreen } from "../../../hooks/search/useSearchScreen";

const SECTION_FILTERS = {
  people: ["category", "country", "memberType", "employer", "school"],
  jobs: ["category", "country"],
  companies: ["category", "country"],
  projects: ["category"],
} as const;

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearchScreen();
  const { q, section, filters, fieldProps } = search;
  const tabs = SEARCH_SECTIONS.map((value) => ({ value, label: t(`search.sections.${value}`) }));
  const isSearching = q !== "" || hasAnyFilter(filters);

  const clearText = (): void => fieldProps.onChangeText("");

  function clearSearch(): void {
    clearText();
    search.clearFilters();
  }

  const header = (
    <>
      <SearchFilterBar
        filterNames={SECTION_FILTERS[section]}
        filters={filters}
        onChange={search.setFilter}
      />
      {!isSearching && (
        <RecentSearches
          searches={search.recentSearches}
          onSelect={fieldProps.onChangeText}
          onClear={search.clearRecentSearches}
        />
      )}
      {section === "companies" && !isSearching && (
        <RowGroup>
          <CreateCompanyRow />
        </RowGroup>
      )}
    </>
  );

  return (
    <TabScreen
      title={t("common.navigation.search")}
      search={
        <SearchField
          {...fieldProps}
          placeholder={t(`search.placeholders.${section}`)}
          onSubmitEditing={search.saveCurrentSearch}
        />
      }
      tabs={<TopTabs tabs={tabs} value={section} onChange={search.setSection} />}
    >
      {section === "people" && !isSearching && <SuggestionList header={header} />}
      {section === "people" && isSearching && (
        <PeopleSearchResults
          q={q}
          filters={filters}
          header={header}
          onClearText={clearText}
          onClearFilters={search.clearFilters}
        />
      )}
      {section === "jobs" && (
        <JobSearchResults
          q={q}
          category={filters.category}
          country={filters.country}
          header={header}
          onClear={clearSearch}
        />
      )}
      {section === "companies" && (
        <CompanySearchResults
          q={q}
          category={filters.category}
          country={filters.country}
          header={header}
        />
      )}
      {section === "projects" && <ProjectList q={q} category={filters.category} header={header} />}
    </TabScreen>
  );
}
