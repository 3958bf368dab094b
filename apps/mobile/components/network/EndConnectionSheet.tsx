import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionMutation } from "../../hooks/network/useConnectionMutation";
import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";

type EndConnectionSheetProps = { member: RelatedMember; isOpen: boolean; onClose: () => void };

/** Confirms removing a connection or, while it is pending, withdrawing the request. */
export function EndConnectionSheet({
  member,
  isOpen,
  onClose,
}: EndConnectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const action = member.relationship.connectionState === "connected" ? "remove" : "withdraw";
  const mutation = useConnectionMutation(member, action);
  return (
    <ConfirmWriteSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`network.connect.${action}.title`)}
      message={t(`network.connect.${action}.message`, { name: member.name })}
      confirmLabel={t(`network.connect.${action}.confirm`)}
      mutation={mutation}
    />
  );
}
