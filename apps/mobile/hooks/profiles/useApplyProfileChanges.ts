import { type OperationName, type Profile, zProfile } from "@crewgrid/api-client";

import { useCurrentUser } from "../useCurrentUser";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { useRecordCache } from "../useRecordCache";

type ApplyProfileChanges = (changes: Partial<Profile>, staleOperations?: OperationName[]) => void;

/**
 * Returns a function that shows saved changes on the own profile at once. The refetch that follows
 * brings the server's order and completeness.
 */
export function useApplyProfileChanges(): ApplyProfileChanges {
  const { id } = useCurrentUser();
  const { updateRecord } = useRecordCache(zProfile, "userId");
  const invalidateQueries = useInvalidateQueries();

  return (changes, staleOperations = []) => {
    updateRecord(id, (profile) => ({ ...profile, ...changes }));
    invalidateQueries("getProfile", ...staleOperations);
  };
}
