import type { Profile } from "@crewgrid/api-client";
import { useMutation } from "@tanstack/react-query";
import type { DefaultValues, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NEW_ENTRY_ID } from "../../utils/profileSections";
import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useGoBack } from "../useGoBack";
import type { EditTarget, SectionDefinition } from "./sections/SectionDefinition";
import { useApplyProfileChanges } from "./useApplyProfileChanges";

type SectionForm<Entry, Values extends FieldValues, Content> = ApiForm<Values, Content> & {
  deleteEntry: (entry: Entry) => void;
  isDeleting: boolean;
};

/** Adds, edits or deletes one entry of any section. `prefill` starts a new entry. */
export function useSectionForm<Entry, Values extends FieldValues, Content>(
  section: SectionDefinition<Entry, Values, Content>,
  target: EditTarget<Entry>,
  prefill: Partial<Values> = {},
): SectionForm<Entry, Values, Content> {
  const { t } = useTranslation();
  const client = useApiClient();
  const goBack = useGoBack("/profile");
  const applyProfileChanges = useApplyProfileChanges();
  const entryKey = target.entry ? section.store.getEntryKey(target.entry) : NEW_ENTRY_ID;

  function finishEditing(changes: Partial<Profile>, message: string): void {
    applyProfileChanges(changes, section.staleOperations);
    showSuccessToast(message);
    goBack();
  }

  const apiForm = useApiForm({
    schema: section.createSchema(target),
    defaultValues: { ...section.toFormValues(target.entry), ...prefill } as DefaultValues<Values>,
    // A prefilled form has a draft of its own, so that an unrelated draft does not replace it.
    draftKey: ["profile", section.name, entryKey, ...Object.values(prefill)].join(":"),
    send: (content, request) => section.store.saveEntry(content, target, request),
    onSuccess: (changes) => finishEditing(changes, t("profiles.editor.saved")),
  });

  const deleteMutation = useMutation({
    mutationFn: (entry: Entry) => section.store.deleteEntry(entry, target.profile, client),
    onSuccess(changes) {
      apiForm.discardDraft();
      finishEditing(changes, t("profiles.editor.deleted"));
    },
  });

  return { ...apiForm, deleteEntry: deleteMutation.mutate, isDeleting: deleteMutation.isPending };
}
