import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_SUSPENSION_REASON_LENGTH,
  useRestoreMemberMutation,
  useSuspensionForm,
} from "../../hooks/moderation/suspensionQueries";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { EditTextSheet } from "../forms/EditTextSheet";

type MemberSheetProps = { member: MemberSummary; onClose: () => void };

export function SuspendMemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiForm = useSuspensionForm(member, onClose);
  return (
    <EditTextSheet
      isDestructive
      apiForm={apiForm}
      name="reason"
      title={t("moderation.suspensions.suspendNamed", { name: member.name })}
      message={t("moderation.suspensions.suspendMessage")}
      label={t("moderation.suspensions.reason")}
      hint={t("moderation.suspensions.reasonHint")}
      submitLabel={t("moderation.suspensions.suspendConfirm")}
      maxLength={MAX_SUSPENSION_REASON_LENGTH}
      onClose={onClose}
    />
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
