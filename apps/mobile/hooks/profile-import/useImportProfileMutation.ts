import { importProfile } from "@crewgrid/api-client";
import { useIsMutating, useMutation, type UseMutationResult } from "@tanstack/react-query";

import { buildImportBody } from "../../profile-import/buildImportBody";
import type { PreviewEntry } from "../../profile-import/buildImportPreview";
import { CERTIFICATE_MATCH_OPERATIONS } from "../profiles/sections/certificationSection";
import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";

const MUTATION_KEY = ["importProfile"];

export function useIsImporting(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Saves entries in one request. `addedCount` excludes those that the profile already had. */
export function useImportProfileMutation(
  onImported: (addedCount: number) => void,
): UseMutationResult<number, Error, PreviewEntry[]> {
  const client = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(entries: PreviewEntry[]) {
      const { data: result } = await importProfile({ client, body: buildImportBody(entries) });
      return Object.values(result).reduce((sum, { addedCount }) => sum + addedCount, 0);
    },
    onSuccess(addedCount) {
      invalidateQueries("getProfile", "getMe", "listSuggestions", ...CERTIFICATE_MATCH_OPERATIONS);
      onImported(addedCount);
    },
  });
}
