import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_SUSPENSION_REASON_LENGTH,
  useRestoreMemberMutation,
  useSuspensionForm,
} from "../../hooks/moderation/suspensionQueries";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { SubmitButton } from "../forms/SubmitButton";
import { TextField } from "../forms/TextField";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type MemberSheetProps = { member: MemberSummary; onClose: () => void };

export function SuspendMemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useSuspensionForm(member, onClose);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("moderation.suspensions.suspendNamed", { name: member.name })}
      footer={
        <SubmitButton
          variant="danger"
          label={t("moderation.suspensions.suspendConfirm")}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">{t("moderation.suspensions.suspendMessage")}</Text>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t("moderation.suspensions.reason")}
        hint={t("moderation.suspensions.reasonHint")}
        maxLength={MAX_SUSPENSION_REASON_LENGTH}
      />
    </Sheet>
  );
}

export function RestoreMemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRestoreMemberMutation(member);
  return (
    <ConfirmWriteSheet
      isOpen
      onClose={onClose}
      isDestructive={false}
      title={t("moderation.suspensions.restoreNamed", { name: member.name })}
      message={t("moderation.suspensions.restoreMessage")}
      confirmLabel={t("moderation.suspensions.restoreConfirm")}
      mutation={mutation}
    />
  );
}
