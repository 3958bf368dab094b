import { useState } from "react";
import { useDebounce } from "use-debounce";

import { MAX_NAME_LENGTH } from "../../utils/validation";

const DEBOUNCE_MS = 250;

export type SearchText = {
  /** The trimmed text, once typing has paused. Clearing the field empties it at once. */
  q: string;
  /** The props of a `SearchField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void; maxLength: number };
};

export function useSearchText(initialText = ""): SearchText {
  const [text, setText] = useState(initialText);
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  return {
    q: text === "" ? "" : debouncedText,
    fieldProps: { value: text, onChangeText: setText, maxLength: MAX_NAME_LENGTH },
  };
}
