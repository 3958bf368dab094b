import { addCompanyAdmin, removeCompanyAdmin } from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";

type AdminMutation = UseMutationResult<unknown, Error, void>;

/** `send` is `addCompanyAdmin` or `removeCompanyAdmin`. */
function useAdminMutation(
  send: typeof addCompanyAdmin,
  companyId: string,
  userId: string,
): AdminMutation {
  const client = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () => send({ client, path: { id: companyId, userId } }),
    onSuccess: () => invalidateQueries("getCompanyConsole", "getCompany", "listMyCompanies"),
  });
}

export function useAddAdminMutation(companyId: string, userId: string): AdminMutation {
  return useAdminMutation(addCompanyAdmin, companyId, userId);
}

export function useRemoveAdminMutation(companyId: string, userId: string): AdminMutation {
  return useAdminMutation(removeCompanyAdmin, companyId, userId);
}
