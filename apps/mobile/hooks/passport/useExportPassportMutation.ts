import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { PrintDocument } from "../../platform/PlatformServices";
import { useExportFileMutation } from "../useExportFileMutation";
import { usePlatform } from "../usePlatform";

/** Renders the PDF and shares or saves it. The web version opens the print dialog instead. */
export function useExportPassportMutation(
  action: "share" | "save",
): UseMutationResult<void, Error, PrintDocument> {
  const { pdfRenderer } = usePlatform();
  const { mutate: exportFile } = useExportFileMutation(action);

  return useMutation({
    mutationFn: async (document: PrintDocument) => {
      if (pdfRenderer.output === "file") {
        exportFile(await pdfRenderer.renderPdf(document));
      } else {
        await pdfRenderer.printDocument(document);
      }
    },
  });
}
