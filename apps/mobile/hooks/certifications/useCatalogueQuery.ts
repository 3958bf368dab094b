import {
  type CatalogueCertification,
  listCatalogueCertificationsOptions,
} from "@crewgrid/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";

const CATALOGUE_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useCatalogueQuery(): UseQueryResult<CatalogueCertification[]> {
  const client = useApiClient();
  return useQuery({
    ...listCatalogueCertificationsOptions({ client }),
    select: (page) => page.items,
    staleTime: CATALOGUE_STALE_TIME_MS,
  });
}
