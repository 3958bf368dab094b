import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfRenderer } from "../PlatformServices";
import { files } from "./files";

export const pdfRenderer: PdfRenderer = {
  output: "file",

  async renderPdf({ html, fileName, pageWidth, pageHeight, pageMargin }) {
    const { uri } = await printToFileAsync({
      html,
      width: pageWidth,
      height: pageHeight,
      // Android would otherwise apply the system's font size setting to the PDF.
      textZoom: 100,
      // Only iOS reads `margins`. Android takes them from the `@page` rule in `html`.
      margins: { top: pageMargin, right: pageMargin, bottom: pageMargin, left: pageMargin },
    });
    // expo-print gives its output a random name, which the recipient would see.
    const outputFile = new File(uri);
    const content = await outputFile.bytes();
    outputFile.delete();
    return files.writeTemporaryFile({ name: fileName, type: "application/pdf", content });
  },
};
