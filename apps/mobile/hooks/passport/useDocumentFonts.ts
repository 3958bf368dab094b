import { useEffect, useState } from "react";

import type { DocumentFonts } from "../../platform/PlatformServices";
import { usePlatform } from "../usePlatform";

/** With these, the document is set in the system's sans-serif font. */
const MISSING_FONTS: DocumentFonts = { regularUrl: "", boldUrl: "" };

/** Undefined while loading. It is not a query, because the fonts would fill the offline cache. */
export function useDocumentFonts(): DocumentFonts | undefined {
  const { loadDocumentFonts, crashReporter } = usePlatform();
  const [fonts, setFonts] = useState<DocumentFonts>();

  useEffect(() => {
    loadDocumentFonts().then(setFonts, (error) => {
      crashReporter.reportError(error);
      setFonts(MISSING_FONTS);
    });
  }, [crashReporter, loadDocumentFonts]);

  return fonts;
}
