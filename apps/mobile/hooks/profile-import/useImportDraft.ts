import type { PreviewEntry } from "../../profile-import/buildImportPreview";
import type { SourceItem } from "../../profile-import/sourceContent";
import { useAccountValue } from "../useAccountValue";
import { useDraft } from "../useDraft";

const NO_CHOICES: Record<string, boolean> = {};

export type EntrySelection = {
  /** By default, a new entry is selected, and one that would replace the member's text is not. */
  isSelected: (entry: PreviewEntry) => boolean;
  setSelected: (entries: PreviewEntry[], isSelected: boolean) => void;
};

type ImportDraft = {
  /** Undefined until files have been read. */
  sourceItems: SourceItem[] | undefined;
  setSourceItems: (items: SourceItem[]) => void;
  selection: EntrySelection;
  discardDraft: () => void;
};

/** Stores what was read from the files and the member's choices, but not the files themselves. */
export function useImportDraft(): ImportDraft {
  // The items can take 1 MB, so they stay out of the drafts store, which each keystroke rewrites.
  const [sourceItems, setSourceItems] = useAccountValue<SourceItem[] | undefined>(
    "import:items",
    undefined,
  );
  const [choicesById, setChoicesById] = useDraft("import:choices", NO_CHOICES);

  return {
    sourceItems,
    setSourceItems,
    selection: {
      isSelected: ({ id, status }) =>
        status !== "existing" && (choicesById[id] ?? status === "new"),
      setSelected(entries, isSelected) {
        const changes = Object.fromEntries(entries.map(({ id }) => [id, isSelected]));
        setChoicesById({ ...choicesById, ...changes });
      },
    },
    discardDraft() {
      setSourceItems(undefined);
      setChoicesById(undefined);
    },
  };
}
