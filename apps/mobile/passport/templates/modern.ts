import { lightTheme } from "../../theme/tokens";
import { renderDatedLine, renderTitleWithOrganization } from "../markup";
import type { PassportTemplate } from "./PassportTemplate";

const { colors, tones } = lightTheme;

/** Inter, left-aligned, with the app's violet for the top border and the headings. */
export const modernTemplate: PassportTemplate = {
  pageMargin: 46,

  renderStyles: (fonts) => `
    @font-face { font-family: Inter; font-weight: 400; src: url("${fonts.regularUrl}"); }
    @font-face { font-family: Inter; font-weight: 700; src: url("${fonts.boldUrl}"); }
    body { font: 9.5pt/1.5 Inter, sans-serif; color: ${colors.textSecondary}; }
    header {
      display: flex; align-items: center; justify-content: space-between; gap: 20pt;
      padding-top: 18pt; border-top: 6pt solid ${colors.primary};
    }
    h1 { font-size: 26pt; line-height: 1.15; letter-spacing: -0.02em; color: ${colors.ink}; }
    .headline { margin-top: 4pt; font-size: 12pt; line-height: 1.35; color: ${tones.primary.foreground}; }
    .contact-details { margin-top: 5pt; font-size: 9pt; }
    .availability { font-size: 9pt; font-weight: 700; color: ${colors.ink}; }
    .photo { width: 72pt; height: 72pt; border-radius: 50%; }
    section { margin-top: 17pt; }
    h2 {
      margin-bottom: 8pt; padding-bottom: 3pt; border-bottom: 0.75pt solid ${colors.borderStrong};
      font-size: 9.5pt; letter-spacing: 0.05em; text-transform: uppercase;
      color: ${tones.primary.foreground};
    }
    h3 { font-size: 10pt; color: ${colors.ink}; }
    h3 > :first-child { font-weight: 700; }
    .history .block + .block { margin-top: 10pt; }
    .list .block + .block { margin-top: 3pt; }
    .history .paragraphs { margin-top: 2pt; }
    .bullet::before { color: ${colors.primary}; }
  `,

  renderHistoryHeader: ({ title, organization, dates }) =>
    renderDatedLine(renderTitleWithOrganization(title, organization), dates),
};
