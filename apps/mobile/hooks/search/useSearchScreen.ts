import { router, useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useEffect } from "react";

import { type RecentSearches, useRecentSearches } from "./useRecentSearches";
import { type SearchParameters, useSearchParameters } from "./useSearchParameters";
import { type SearchText, useSearchText } from "./useSearchText";

type SearchScreen = Omit<SearchParameters, "routeText"> &
  Omit<RecentSearches, "saveSearch"> &
  SearchText & { saveCurrentSearch: () => void };

/** The state of the Search tab: its text, section, filters and recent searches. */
export function useSearchScreen(): SearchScreen {
  const navigation = useNavigation();
  const { routeText, ...parameters } = useSearchParameters();
  const { q, fieldProps } = useSearchText(routeText);
  const { saveSearch, ...recent } = useRecentSearches();

  function saveCurrentSearch(): void {
    saveSearch(fieldProps.value.trim());
  }

  // Results appear while typing, so most searches end with an opened result and are never submitted.
  useEffect(() => navigation.addListener("blur", saveCurrentSearch));
  useFocusEffect(
    useCallback(() => {
      if (q !== routeText) router.setParams({ q: q || undefined });
    }, [q, routeText]),
  );

  return { ...parameters, ...recent, q, fieldProps, saveCurrentSearch };
}
