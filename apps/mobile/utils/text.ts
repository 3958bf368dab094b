const MAX_PREVIEW_LINES = 5;

/** Length as the server counts it: Unicode code points, after CRLF becomes LF. */
export function countCodePoints(text: string): number {
  return Array.from(text.replace(/\r\n/g, "\n")).length;
}

/** A prefix of `text` of at most `maxLength` code points and five lines, ending at a word. */
export function truncateText(text: string, maxLength: number): string {
  const firstLines = text.split("\n", MAX_PREVIEW_LINES).join("\n");
  const codePoints = Array.from(firstLines);
  if (codePoints.length <= maxLength) return firstLines === text ? text : firstLines.trimEnd();
  const wordEndIndex = Math.max(
    codePoints.lastIndexOf(" ", maxLength),
    codePoints.lastIndexOf("\n", maxLength),
  );
  return codePoints
    .slice(0, wordEndIndex > 0 ? wordEndIndex : maxLength)
    .join("")
    .trimEnd();
}

/** One paragraph, for a preview of a few lines. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

/** The first letters of the first and last words. */
export function getInitials(name: string): string {
  const [first = "", ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${rest.at(-1) ?? ""}`.toUpperCase();
}

/** Joins the parts that are present with a middle dot: "Nordhav Wind · Rostock". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
