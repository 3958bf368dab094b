import escapeHtml from "escape-html";

const BULLET_PREFIX = /^[-*•–]\s+/;

/** Escapes a member's text, and isolates its direction so that Arabic cannot reorder its line. */
export function renderText(text: string, className = ""): string {
  const classAttribute = className ? ` class="${className}"` : "";
  return text ? `<bdi${classAttribute}>${escapeHtml(text)}</bdi>` : "";
}

function renderParagraph(line: string): string {
  const classAttribute = BULLET_PREFIX.test(line) ? ' class="bullet"' : "";
  return `<p dir="auto"${classAttribute}>${escapeHtml(line.replace(BULLET_PREFIX, ""))}</p>`;
}

/** Renders each line as a paragraph. One that starts with a dash or a bullet gets a hanging bullet. */
export function renderParagraphs(text: string): string {
  const lines = text.split("\n").map((line) => line.trim());
  const paragraphs = lines.filter(Boolean).map(renderParagraph).join("");
  return paragraphs ? `<div class="paragraphs">${paragraphs}</div>` : "";
}

/** Separates `items` with semicolons if one has a comma, as "Health, Safety and Environment" does. */
export function renderInlineList(items: string[]): string {
  const separator = items.some((item) => item.includes(",")) ? "; " : ", ";
  return `<p class="paragraphs">${items.map((item) => renderText(item)).join(separator)}</p>`;
}

/** Hiring software assigns dates to the employer on the same line. */
export function renderDatedLine(labelHtml: string, dates: string): string {
  return `<div class="dated-line"><h3>${labelHtml}</h3> ${renderText(dates, "dates")}</div>`;
}

export function renderTitleWithOrganization(title: string, organization: string): string {
  const parts = [renderText(title, "title"), renderText(organization, "organization")];
  return parts.filter(Boolean).join(", ");
}
