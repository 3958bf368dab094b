import type { PrintDocument } from "../../platform/PlatformServices";
import { lightTheme } from "../../theme/tokens";

type PageGeometry = Pick<PrintDocument, "pageWidth" | "pageHeight" | "pageMargin">;

/**
 * The page, the page-break rules, and what keeps the PDF readable by hiring software: one column,
 * no floats or positioning (they reorder the extracted text), and one glyph for each character.
 * These rules follow the template's, because its `font` shorthand resets the ligature setting.
 */
export function renderBaseStyles({ pageWidth, pageHeight, pageMargin }: PageGeometry): string {
  return `
    @page { size: ${pageWidth}pt ${pageHeight}pt; margin: ${pageMargin}pt; }
    /* Empty margin boxes replace the date and address that a browser prints by default. */
    @page { @top-center { content: ""; } @bottom-center { content: ""; } }
    @media screen {
      html { background: ${lightTheme.colors.paper}; }
      body { padding: ${pageMargin}pt; }
    }
    * { box-sizing: border-box; margin: 0; }
    body {
      font-variant-ligatures: none; font-synthesis: weight; text-rendering: geometricPrecision;
      overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
    }
    :where(h3) { font: inherit; }
    .photo { flex: none; object-fit: cover; }
    .unbroken, .organization { display: inline-block; }
    .dated-line { display: flex; align-items: last baseline; justify-content: space-between; gap: 18pt; }
    .dates { flex: none; }
    .paragraphs p + p { margin-top: 2pt; }
    .bullet { padding-inline-start: 1.1em; text-indent: -1.1em; }
    .bullet::before { content: "•"; display: inline-block; width: 1.1em; text-indent: 0; }
    .block, .dated-line { break-inside: avoid; }
    .block.breakable { break-inside: auto; }
    .breakable > :not(.paragraphs) { break-after: avoid; }
  `;
}

/** Columns break where pages do, so the first column is the first page, and the rest is off screen. */
export function renderFirstPageStyles({ pageWidth, pageHeight, pageMargin }: PageGeometry): string {
  return `
    html { overflow: hidden; }
    main {
      height: ${pageHeight - 2 * pageMargin}pt;
      column-width: ${pageWidth - 2 * pageMargin}pt; column-gap: ${2 * pageMargin}pt; column-fill: auto;
    }
  `;
}
