import type { OperationName } from "@crewgrid/api-client";
import { useQueryClient } from "@tanstack/react-query";

/**
 * Returns a function that marks every query of the named operations as stale, whatever its
 * parameters. Mounted queries refetch in the background.
 */
export function useInvalidateQueries(): (...operationNames: OperationName[]) => void {
  const queryClient = useQueryClient();

  return (...operationNames) => {
    for (const operationName of operationNames) {
      void queryClient.invalidateQueries({ queryKey: [{ _id: operationName }] });
    }
  };
}
