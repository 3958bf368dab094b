/** Letters that Unicode decomposition leaves unchanged. */
const LATIN_EQUIVALENTS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ł: "l",
  đ: "d",
};

/** Lower case without accents, for comparing typed text with names. */
export function normalizeForSearch(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øæœßłđ]/g, (letter) => LATIN_EQUIVALENTS[letter] ?? letter);
}

type SearchableEntry = { label: string; keywords?: readonly string[] };

/** The entries that contain `query`: exact matches first, then prefixes, then the rest. */
export function searchByName<Entry extends SearchableEntry>(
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
