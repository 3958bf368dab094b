const MAX_PREVIEW_LINES = 5;

/** Letters that Unicode decomposition leaves unchanged. */
const LATIN_EQUIVALENTS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ł: "l",
  đ: "d",
};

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

/** Lower case without accents, for comparing typed text with names. */
export function normalizeForSearch(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øæœßłđ]/g, (letter) => LATIN_EQUIVALENTS[letter] ?? letter);
}

type Named = { label: string; keywords?: readonly string[] };

/** The entries that contain `query`: exact matches first, then prefixes, then the rest. */
export function searchByName<Entry extends Named>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const normalizedQuery = normalizeForSearch(query);
  const scoreEntry = ({ label, keywords = [] }: Entry): number => {
    const names = [label, ...keywords].map(normalizeForSearch);
    if (names.includes(normalizedQuery)) return 3;
    if (names.some((name) => name.startsWith(normalizedQuery))) return 2;
    return names.some((name) => name.includes(normalizedQuery)) ? 1 : 0;
  };
  return entries
    .map((entry) => ({ entry, score: scoreEntry(entry) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
}

/** Joins the parts that are present with a middle dot: "Nordhav Wind · Rostock". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
