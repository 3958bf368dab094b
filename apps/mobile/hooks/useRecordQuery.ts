import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ZodType } from "zod";

import type { GeneratedOptions, OperationKey } from "../api/pages";
import { useRecordCache } from "./useRecordCache";

/**
 * Queries one record, starting from its copy in any cached list. Unlike `placeholderData`, that copy
 * stays on screen when the request fails.
 */
export function useRecordQuery<Item extends object, Key extends OperationKey>(
  { queryKey, queryFn }: GeneratedOptions<Item, Key>,
  schema: ZodType<NoInfer<Item>>,
  id: string,
): UseQueryResult<Item> {
  const { findRecord } = useRecordCache(schema);
  return useQuery({
    queryKey,
    queryFn,
    initialData: () => findRecord(id),
    initialDataUpdatedAt: 0,
  });
}
