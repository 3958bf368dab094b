import { importProfile } from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { buildImportBody } from "../../profile-import/buildImportBody";
import type { PreviewEntry } from "../../profile-import/buildImportPreview";
import { CERTIFICATE_MATCH_OPERATIONS } from "../profiles/sections/certificationSection";
import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";

/** Saves entries in one request, and resolves to the number of them that were new. */
export function useImportProfileMutation(): UseMutationResult<number, Error, PreviewEntry[]> {
  const client = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    async mutationFn(entries: PreviewEntry[]) {
      const { data: result } = await importProfile({ client, body: buildImportBody(entries) });
      return Object.values(result).reduce((sum, { addedCount }) => sum + addedCount, 0);
    },
    onSuccess: () => invalidateQueries("getProfile", "getMe", ...CERTIFICATE_MATCH_OPERATIONS),
  });
}
