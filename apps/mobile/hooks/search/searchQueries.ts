import {
  listSuggestionsOptions,
  type PersonResult,
  type SearchPeopleData,
  searchPeopleOptions,
  type Suggestions,
} from "@crewgrid/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";

export function usePeopleQuery(query: SearchPeopleData["query"]): PagedQuery<PersonResult> {
  const client = useApiClient();
  // Offline, the previous results would stay on screen as if they matched `query`.
  const shouldKeepPreviousData = useIsOnline();
  return usePagedQuery(searchPeopleOptions({ client, query }), { shouldKeepPreviousData });
}

/** Refetches when its tab regains focus, because a profile edit or a new request changes it. */
export function useSuggestionsQuery(): UseQueryResult<Suggestions> {
  const client = useApiClient();
  return useQuery({ ...listSuggestionsOptions({ client }), subscribed: useIsFocused() });
}
