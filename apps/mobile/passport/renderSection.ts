import escapeHtml from "escape-html";

import {
  renderDatedLine,
  renderInlineList,
  renderParagraphs,
  renderTitleWithOrganization,
} from "./markup";
import type { PassportSection } from "./PassportContent";
import type { PassportTemplate } from "./templates/PassportTemplate";

const CHARACTERS_PER_LINE = 100;

/** Moving a longer block to the next page as a whole would leave a large gap. */
const MAX_UNBROKEN_LINES = 8;

/** A part of a section that stays on one page, unless `text` is long. */
type Block = { html: string; text: string };

function estimateLineCount(text: string): number {
  const lineCounts = text.split("\n").map(({ length }) => Math.ceil(length / CHARACTERS_PER_LINE));
  return lineCounts.reduce((sum, lineCount) => sum + lineCount, 0);
}

function listBlocks(section: PassportSection, template: PassportTemplate): Block[] {
  switch (section.layout) {
    case "history":
      return section.entries.map(({ description = "", ...entry }) => ({
        html: template.renderHistoryHeader(entry) + renderParagraphs(description),
        text: description,
      }));
    case "list":
      return section.entries.map(({ title, organization, dates }) => ({
        html: renderDatedLine(renderTitleWithOrganization(title, organization), dates),
        text: title,
      }));
    case "inline":
      return [{ html: renderInlineList(section.entries), text: section.entries.join(", ") }];
    case "paragraphs":
      return section.entries.map((text) => ({ html: renderParagraphs(text), text }));
  }
}

/** The heading is inside the first block, because WebKit ignores `break-after: avoid`. */
export function renderSection(section: PassportSection, template: PassportTemplate): string {
  const headingHtml = `<h2>${escapeHtml(section.heading)}</h2>`;
  const blocks = listBlocks(section, template).map(({ html, text }, index) => {
    const className = estimateLineCount(text) > MAX_UNBROKEN_LINES ? "block breakable" : "block";
    return `<div class="${className}">${index === 0 ? headingHtml : ""}${html}</div>`;
  });
  return `<section class="${section.layout}">${blocks.join("\n")}</section>`;
}
