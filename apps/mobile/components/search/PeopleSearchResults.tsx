import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { usePeopleQuery } from "../../hooks/search/searchQueries";
import { hasAnyFilter, type SearchFilters } from "../../hooks/search/useSearchParameters";
import { EmptyState } from "../states/EmptyState";
import { PeopleList } from "./PeopleList";
import type { Person } from "./PersonRow";

type PeopleSearchResultsProps = {
  q: string;
  filters: SearchFilters;
  header: ReactElement;
  onClearText: () => void;
  onClearFilters: () => void;
};

export function PeopleSearchResults({
  q,
  filters,
  header,
  onClearText,
  onClearFilters,
}: PeopleSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Person>>(null);
  const isFiltered = hasAnyFilter(filters);

  // The best matches for new text are at the top.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [q]);

  return (
    <PeopleList
      listRef={listRef}
      query={usePeopleQuery({ q, ...filters })}
      header={header}
      emptyState={
        <EmptyState
          isCompact
          icon={SearchX}
          title={t("search.results.emptyTitle")}
          message={t(`search.results.${isFiltered ? "emptyFilteredMessage" : "emptyMessage"}`)}
          action={
            isFiltered
              ? { label: t("search.filters.clear"), onPress: onClearFilters }
              : { label: t("search.results.startOver"), onPress: onClearText }
          }
        />
      }
    />
  );
}
