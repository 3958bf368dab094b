import { lightTheme } from "../../theme/tokens";
import { renderDatedLine, renderText } from "../markup";
import type { PassportTemplate } from "./PassportTemplate";

const { ink } = lightTheme.colors;

/** Palatino under its Apple and Windows names. Android and Linux have Noto Serif. */
const SERIF_FAMILIES = 'Palatino, "Palatino Linotype", "Noto Serif", serif';

/** A serif font in black only, under a centred header, with the employer first. */
export const classicTemplate: PassportTemplate = {
  pageMargin: 54,

  renderStyles: () => `
    body { font: 10pt/1.42 ${SERIF_FAMILIES}; color: ${ink}; }
    header {
      display: flex; flex-direction: column-reverse; align-items: center; gap: 10pt;
      padding-bottom: 12pt; border-bottom: 3pt double; text-align: center;
    }
    h1 { font-size: 27pt; font-weight: 400; line-height: 1.15; letter-spacing: 0.02em; }
    .headline { margin-top: 2pt; font-size: 12pt; font-style: italic; }
    .contact-details { margin-top: 5pt; font-size: 9pt; }
    .availability { font-size: 9pt; font-weight: 700; }
    .photo { width: 60pt; height: 72pt; }
    section { margin-top: 15pt; }
    h2 { display: flex; align-items: baseline; gap: 8pt; margin-bottom: 5pt; font-size: 12.5pt; }
    h2::after { content: ""; flex: 1; border-bottom: 0.5pt solid; }
    h3 > :first-child { font-weight: 700; }
    .subtitle { font-style: italic; }
    .history .block + .block { margin-top: 9pt; }
    .list .block + .block { margin-top: 2pt; }
    .history .paragraphs { margin-top: 2pt; }
  `,

  renderHistoryHeader: ({ title, organization, dates }) =>
    renderDatedLine(renderText(organization), dates) +
    (title ? `<p class="subtitle">${renderText(title)}</p>` : ""),
};
