import { listApplicationIds } from "@crewgrid/api-client";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useApiClient } from "../useApiClient";
import {
  type ApplicantFilter,
  DEFAULT_APPLICANT_FILTER,
  toApplicantQuery,
} from "./applicantFilter";

export type ApplicantSelection = {
  filter: ApplicantFilter;
  /** Also clears the selection, so that a bulk change reaches nobody whom the list omits. */
  updateFilter: (changes: Partial<ApplicantFilter>) => void;
  selectedIds: string[];
  setSelected: (applicationId: string, isSelected: boolean) => void;
  /** Applies `changes` to the filter, then selects the applicants on every page of the result. */
  selectAll: (changes?: Partial<ApplicantFilter>) => void;
  isSelectingAll: boolean;
  clearSelection: () => void;
};

/** The filter of a job's applicant list, and the applications that are selected in it. */
export function useApplicantSelection(jobId: string): ApplicantSelection {
  const client = useApiClient();
  const [filter, setFilter] = useState(DEFAULT_APPLICANT_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const idsRequest = useMutation({
    mutationFn: (requestFilter: ApplicantFilter) =>
      listApplicationIds({ client, path: { id: jobId }, query: toApplicantQuery(requestFilter) }),
  });

  function clearSelection(): void {
    // Discards the response to a `selectAll` that is still pending.
    idsRequest.reset();
    setSelectedIds([]);
  }

  function updateFilter(changes: Partial<ApplicantFilter>): void {
    setFilter({ ...filter, ...changes });
    clearSelection();
  }

  function setSelected(applicationId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== applicationId);
    setSelectedIds(isSelected ? [...otherIds, applicationId] : otherIds);
  }

  function selectAll(changes: Partial<ApplicantFilter> = {}): void {
    updateFilter(changes);
    idsRequest.mutate(
      { ...filter, ...changes },
      { onSuccess: ({ data }) => setSelectedIds(data.applicationIds) },
    );
  }

  return {
    filter,
    updateFilter,
    selectedIds,
    setSelected,
    selectAll,
    isSelectingAll: idsRequest.isPending,
    clearSelection,
  };
}
