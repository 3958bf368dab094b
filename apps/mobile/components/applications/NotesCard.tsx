import type { ApplicationNote } from "@crewgrid/api-client";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  MAX_NOTE_LENGTH,
  useDeleteNoteMutation,
  useNoteForm,
} from "../../hooks/applications/noteMutations";
import { useAge } from "../../hooks/useAge";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { EditTextSheet } from "../forms/EditTextSheet";
import { IconButton } from "../ui/IconButton";
import { LinkedText } from "../ui/LinkedText";
import { RowGroup } from "../ui/RowGroup";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

function NoteSheet({
  applicationId,
  onClose,
}: {
  applicationId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const apiForm = useNoteForm(applicationId, onClose);
  return (
    <EditTextSheet
      apiForm={apiForm}
      name="text"
      title={t("applications.notes.add")}
      label={t("applications.notes.label")}
      hint={t("applications.notes.hint")}
      maxLength={MAX_NOTE_LENGTH}
      onClose={onClose}
    />
  );
}

function NoteRow({
  applicationId,
  note,
}: {
  applicationId: string;
  note: ApplicationNote;
}): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteNoteMutation(applicationId, note.id);
  const age = useAge(note.createdAt);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row style={styles.note}>
      <Column fill gap="xs">
        <LinkedText selectable text={note.text} />
        <Text variant="caption" color="secondary">
          {joinDetails(note.author?.name ?? t("common.deletedMember"), age)}
        </Text>
      </Column>
      <IconButton
        icon={Trash}
        iconSize={18}
        color="secondary"
        label={t("applications.notes.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmWriteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("applications.notes.deleteTitle")}
        message={t("applications.notes.deleteMessage")}
        confirmLabel={t("common.delete")}
        mutation={deletion}
      />
    </Row>
  );
}

type NotesCardProps = { applicationId: string; notes: ApplicationNote[] };

export function NotesCard({ applicationId, notes }: NotesCardProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <RowGroup
        title={t("applications.notes.title")}
        action={
          <IconButton
            icon={Plus}
            color="primary"
            label={t("applications.notes.add")}
            onPress={() => setIsAdding(true)}
          />
        }
      >
        {notes.map((note) => (
          <NoteRow key={note.id} applicationId={applicationId} note={note} />
        ))}
        {notes.length === 0 && (
          <Text color="secondary" style={styles.hint}>
            {t("applications.notes.hint")}
          </Text>
        )}
      </RowGroup>
      {isAdding && <NoteSheet applicationId={applicationId} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md, marginRight: -spacing.md },
  hint: { paddingVertical: spacing.md },
});
