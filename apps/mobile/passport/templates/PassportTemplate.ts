import type { DocumentFonts } from "../../platform/PlatformServices";
import type { PassportEntry } from "../PassportContent";

export type PassportTemplate = {
  /** In points, on all four sides. */
  pageMargin: number;
  renderStyles: (fonts: DocumentFonts) => string;
  /** The lines above the description of a job or an education. */
  renderHistoryHeader: (entry: PassportEntry) => string;
};
