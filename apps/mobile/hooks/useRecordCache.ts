import { useQueryClient } from "@tanstack/react-query";
import type { ZodType } from "zod";

import { createRecordCache, type RecordCache } from "../api/recordCache";

/** Finds, updates or removes one record in every cached page and detail: `useRecordCache(zPost)`. */
export function useRecordCache<Item extends object>(
  schema: ZodType<Item>,
  idField: (keyof Item & string) | "id" = "id",
): RecordCache<Item> {
  const queryClient = useQueryClient();
  return createRecordCache(queryClient, schema, idField);
}
