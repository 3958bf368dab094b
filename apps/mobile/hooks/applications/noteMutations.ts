import {
  type ApplicationNote,
  type ApplicationNoteContent,
  createApplicationNote,
  deleteApplicationNote,
  zApplicationDetail,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import { t } from "../../i18n";
import { createRequiredTextSchema } from "../../utils/validation";
import { useApiClient } from "../useApiClient";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useRecordCache } from "../useRecordCache";

export const MAX_NOTE_LENGTH = 2_000;

const noteSchema = z.object({
  text: createRequiredTextSchema(MAX_NOTE_LENGTH, t("applications.notes.required")),
});

type UpdateNotes = (update: (notes: ApplicationNote[]) => ApplicationNote[]) => void;

function useUpdateCachedNotes(applicationId: string): UpdateNotes {
  const { updateRecord } = useRecordCache(zApplicationDetail);
  return (update) =>
    updateRecord(applicationId, ({ review, ...application }) => ({
      ...application,
      review: review && { ...review, notes: update(review.notes) },
    }));
}

export function useNoteForm(
  applicationId: string,
  onSaved: () => void,
): ApiForm<ApplicationNoteContent> {
  const updateCachedNotes = useUpdateCachedNotes(applicationId);
  return useApiForm({
    schema: noteSchema,
    defaultValues: { text: "" },
    draftKey: `applicationNote:${applicationId}`,
    send: (body, request) =>
      createApplicationNote({ ...request, path: { id: applicationId }, body }),
    onSuccess: ({ data: note }) => {
      updateCachedNotes((notes) => [...notes.filter(({ id }) => id !== note.id), note]);
      onSaved();
    },
  });
}

export function useDeleteNoteMutation(
  applicationId: string,
  noteId: string,
): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const updateCachedNotes = useUpdateCachedNotes(applicationId);
  return useMutation({
    mutationFn: () => deleteApplicationNote({ client, path: { id: applicationId, noteId } }),
    onSuccess: () => updateCachedNotes((notes) => notes.filter(({ id }) => id !== noteId)),
  });
}
