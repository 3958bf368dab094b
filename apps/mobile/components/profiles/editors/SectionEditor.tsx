import type { Profile } from "@crewgrid/api-client";
import { type ComponentType, type ReactElement, useState } from "react";
import { type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { SectionDefinition } from "../../../hooks/profiles/sections/SectionDefinition";
import { useSectionForm } from "../../../hooks/profiles/useSectionForm";
import { NEW_ENTRY_ID } from "../../../utils/profileSections";
import { DiscardDraftButton } from "../../forms/DiscardDraftButton";
import { FormScreen } from "../../layout/FormScreen";
import { DeleteEntryButton } from "./DeleteEntryButton";
import { EntryNotFoundScreen } from "./EntryNotFoundScreen";

export type EditorProps = { profile: Profile; entryId: string };

type SectionEditorProps<Entry, Values extends FieldValues, Content> = EditorProps & {
  section: SectionDefinition<Entry, Values, Content>;
  fields: ComponentType<{ form: UseFormReturn<Values, unknown, Content> }>;
  prefill?: NoInfer<Partial<Values>>;
};

function EntryForm<Entry, Values extends FieldValues, Content>({
  section,
  fields: Fields,
  prefill,
  profile,
  entry,
}: SectionEditorProps<Entry, Values, Content> & { entry: Entry | undefined }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, deleteEntry, isDeleting } = useSectionForm(
    section,
    { profile, entry },
    prefill,
  );

  return (
    <FormScreen
      title={t(`profiles.sections.${section.name}.${entry ? "edit" : "add"}`)}
      actions={
        <DiscardDraftButton form={form} isSubmitting={isSubmitting} isEdit={entry !== undefined} />
      }
      submitLabel={t("common.save")}
      isSubmitting={isSubmitting}
      isSubmitDisabled={isDeleting}
      onSubmit={submit}
    >
      <Fields form={form} />
      {entry !== undefined && (
        <DeleteEntryButton
          label={t(`profiles.sections.${section.name}.delete`)}
          entryName={section.getEntryName(entry)}
          isDeleting={isDeleting}
          onDelete={() => deleteEntry(entry)}
        />
      )}
    </FormScreen>
  );
}

/** The screen that adds, edits or deletes one entry of any section. */
export function SectionEditor<Entry, Values extends FieldValues, Content>(
  props: SectionEditorProps<Entry, Values, Content>,
): ReactElement {
  const { section, profile, entryId } = props;
  const storedEntry = section.store.findEntry(profile, entryId);
  // The form keeps the entry that it first found: a refetch can move it and a deletion removes it.
  const [entry, setEntry] = useState(storedEntry);
  if (entry === undefined && storedEntry !== undefined) setEntry(storedEntry);

  if (entry === undefined && entryId !== NEW_ENTRY_ID) return <EntryNotFoundScreen />;
  return <EntryForm {...props} entry={entry} />;
}
