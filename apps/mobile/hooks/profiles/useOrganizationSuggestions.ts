import { listEmployerNamesOptions, listSchoolNamesOptions } from "@crewgrid/api-client";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

import { useApiClient } from "../useApiClient";

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

const QUERY_OPTIONS = { employer: listEmployerNamesOptions, school: listSchoolNamesOptions };

type OrganizationSuggestion = { label: string; description?: string; companyId: string | null };

/** Suggestions are optional, so a failed request gives none and shows no error. */
export function useOrganizationSuggestions(
  kind: keyof typeof QUERY_OPTIONS,
  typedName: string,
): OrganizationSuggestion[] {
  const { t } = useTranslation();
  const client = useApiClient();
  const [q] = useDebounce(typedName.trim(), DEBOUNCE_MS);
  const isEnabled = q.length >= MIN_QUERY_LENGTH;
  const { data } = useQuery({
    ...QUERY_OPTIONS[kind]({ client, query: { q } }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    gcTime: 0,
  });

  return (data?.items ?? []).map(({ name, companyId }) => ({
    label: name,
    description: companyId ? t("profiles.experience.companyPage") : undefined,
    companyId,
  }));
}
