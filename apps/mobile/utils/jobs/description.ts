// U+F0B7 and the middle dot are what a list pasted from a word processor begins with.
const LIST_ITEM_PATTERN = /^[ \t]*[•·*\uf0b7-][ \t]+(.*)$/m;

type DescriptionBlock = { text: string; isListItem: boolean };

/** Separates the lines that begin with a bullet from the text around them. */
export function splitDescription(description: string): DescriptionBlock[] {
  // `split` returns the captured groups at the odd indexes.
  return description
    .split(LIST_ITEM_PATTERN)
    .map((text, index) => ({ text: text.trim(), isListItem: index % 2 === 1 }))
    .filter(({ text }) => text !== "");
}
