import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { FindPeopleState } from "../../components/network/FindPeopleState";
import { PeopleList } from "../../components/search/PeopleList";
import { TRAIT_ICONS } from "../../components/search/traitIcons";
import { SearchFilterBar } from "../../components/search/SearchFilterBar";
import { SectionHeader } from "../../components/ui/SectionHeader";
import { usePeopleQuery } from "../../hooks/search/searchQueries";
import { useSearchParameters } from "../../hooks/search/useSearchParameters";

const FILTER_NAMES = ["category", "country", "memberType"] as const;

/** The people of one organisation: `/people?employer=NAME` or `/people?school=NAME`. */
export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilter } = useSearchParameters();
  const query = usePeopleQuery(filters);
  const kind = filters.employer === undefined ? "school" : "employer";
  const name = filters[kind];
  if (name === undefined) return <Redirect href="/search" />;

  const isFiltered = FILTER_NAMES.some((filterName) => filters[filterName] !== undefined);
  return (
    <DetailScreen title={name}>
      <PeopleList
        query={query}
        header={
          <>
            <SearchFilterBar filterNames={FILTER_NAMES} filters={filters} onChange={setFilter} />
            <SectionHeader title={t(`search.people.${kind}`)} />
          </>
        }
        emptyState={
          <FindPeopleState
            icon={TRAIT_ICONS[kind]}
            title={t("search.results.emptyTitle")}
            message={
              isFiltered
                ? t("search.results.emptyFilteredMessage")
                : t("search.people.emptyMessage", { name })
            }
          />
        }
      />
    </DetailScreen>
  );
}
