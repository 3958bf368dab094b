import {
  type Category,
  type Company,
  type CompanyConsole,
  type CompanyOverview,
  getCompanyConsoleOptions,
  getCompanyOptions,
  listCompaniesOptions,
  listMyCompaniesOptions,
  zCompanyOverview,
} from "@crewgrid/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";

const MAX_PAGE_SIZE = 100;

/** While `isPlaceholderData`, the data is a list's copy, which lacks `about` and `followerCount`. */
export function useCompanyQuery(id: string): UseQueryResult<Company> {
  const client = useApiClient();
  const { findRecord } = useRecordCache(zCompanyOverview);
  return useQuery({
    ...getCompanyOptions({ client, path: { id } }),
    placeholderData: () => {
      const overview = findRecord(id);
      return overview && { about: "", followerCount: 0, ...overview };
    },
  });
}

export function useCompanyConsoleQuery(id: string): UseQueryResult<CompanyConsole> {
  return useQuery(getCompanyConsoleOptions({ client: useApiClient(), path: { id } }));
}

export type CompanySearch = { q: string; category?: Category; country?: string };

export function useCompanySearchQuery(search: CompanySearch): PagedQuery<CompanyOverview> {
  const client = useApiClient();
  // Offline, the previous results would stay on screen as if they matched `search`.
  const shouldKeepPreviousData = useIsOnline();
  return usePagedQuery(listCompaniesOptions({ client, query: search }), { shouldKeepPreviousData });
}

export function useMyCompaniesQuery(): PagedQuery<CompanyOverview> {
  const client = useApiClient();
  return usePagedQuery(listMyCompaniesOptions({ client, query: { limit: MAX_PAGE_SIZE } }));
}
