import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { readImportFiles } from "../../profile-import/readImportFiles";
import type { SourceItem } from "../../profile-import/sourceContent";
import { usePlatform } from "../usePlatform";

/** Android and Windows report zip, CSV and JSON files under all of these types. */
const IMPORT_MIME_TYPES = [
  "application/zip",
  "application/x-zip-compressed",
  "application/json",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "text/comma-separated-values",
  "text/csv",
  "text/plain",
];

/** Picks files and reads them on the device. `onRead` is not called if the picker is cancelled. */
export function usePickImportFilesMutation(
  onRead: (items: SourceItem[]) => void,
): UseMutationResult<void, Error, void> {
  const { pickers, files } = usePlatform();
  return useMutation({
    async mutationFn() {
      const pickedFiles = await pickers.pickDocuments({
        mimeTypes: IMPORT_MIME_TYPES,
        isMultiple: true,
      });
      if (pickedFiles.length === 0) return;
      const importFiles = pickedFiles.map((file) => ({
        ...file,
        readBytes: () => files.readBytes(file.uri),
      }));
      onRead(await readImportFiles(importFiles));
    },
  });
}
