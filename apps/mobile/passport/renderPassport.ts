import escapeHtml from "escape-html";

import { t } from "../i18n";
import type { DocumentFonts, PrintDocument } from "../platform/PlatformServices";
import { renderText } from "./markup";
import type { PassportContent } from "./PassportContent";
import type { PassportOptions } from "./passportOptions";
import { renderSection } from "./renderSection";
import { classicTemplate } from "./templates/classic";
import { modernTemplate } from "./templates/modern";
import { renderBaseStyles, renderFirstPageStyles } from "./templates/renderBaseStyles";

const TEMPLATES = { modern: modernTemplate, classic: classicTemplate };

const PAPER_SIZES = {
  a4: { pageWidth: 595, pageHeight: 842 },
  letter: { pageWidth: 612, pageHeight: 792 },
};

function renderHeader({
  name,
  headline,
  contactDetails,
  availability,
  photoUrl,
}: PassportContent): string {
  const contactHtml = contactDetails.map((detail) => renderText(detail, "unbroken")).join(" · ");
  return `<header>
    <div>
      <h1>${renderText(name)}</h1>
      <p class="headline">${renderText(headline)}</p>
      <p class="contact-details">${contactHtml}</p>
      <p class="availability">${renderText(availability)}</p>
    </div>
    ${photoUrl ? `<img class="photo" alt="" src="${escapeHtml(photoUrl)}">` : ""}
  </header>`;
}

/** Builds the HTML that the preview shows, expo-print renders and the browser prints. */
export function renderPassport(
  content: PassportContent,
  options: Pick<PassportOptions, "template" | "paper">,
  fonts: DocumentFonts,
): PrintDocument {
  const template = TEMPLATES[options.template];
  const geometry = { ...PAPER_SIZES[options.paper], pageMargin: template.pageMargin };
  const title = t("passport.document.title", { name: content.name });
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>${escapeHtml(title)}</title>
  <style>${template.renderStyles(fonts)}${renderBaseStyles(geometry)}</style>
</head>
<body>
  <main>
    ${renderHeader(content)}
    ${content.sections.map((section) => renderSection(section, template)).join("\n")}
  </main>
</body>
</html>`;
  return { html, fileName: `${title}.pdf`, ...geometry };
}

/** Returns HTML that shows only the document's first page on a screen. */
export function renderFirstPageHtml(document: PrintDocument): string {
  const styleElement = `<style>${renderFirstPageStyles(document)}</style>`;
  return document.html.replace("</head>", `${styleElement}</head>`);
}
