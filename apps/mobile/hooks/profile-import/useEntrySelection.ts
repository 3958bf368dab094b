import { useState } from "react";

import type { PreviewEntry } from "../../profile-import/buildImportPreview";

export type EntrySelection = {
  isSelected: (entry: PreviewEntry) => boolean;
  setSelected: (entries: PreviewEntry[], isSelected: boolean) => void;
};

/** A new entry starts ticked, and one that would replace the member's own text starts unticked. */
export function useEntrySelection(): EntrySelection {
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  return {
    isSelected: ({ id, status }) => status !== "existing" && (choicesById[id] ?? status === "new"),
    setSelected(entries, isSelected) {
      const changes = Object.fromEntries(entries.map(({ id }) => [id, isSelected]));
      setChoicesById((choices) => ({ ...choices, ...changes }));
    },
  };
}
