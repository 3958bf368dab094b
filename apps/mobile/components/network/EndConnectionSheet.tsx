import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionMutation } from "../../hooks/network/useConnectionMutation";
import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import { ConfirmSheet } from "../ui/ConfirmSheet";

type EndConnectionSheetProps = { member: RelatedMember; isOpen: boolean; onClose: () => void };

/** Confirms removing a connection or, while it is pending, withdrawing the request. */
export function EndConnectionSheet({
  member,
  isOpen,
  onClose,
}: EndConnectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useConnectionMutation(member);
  const action = member.relationship.connectionState === "connected" ? "remove" : "withdraw";
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`network.connect.${action}.title`)}
      message={t(`network.connect.${action}.message`, { name: member.name })}
      confirmLabel={t(`network.connect.${action}.confirm`)}
      isLoading={isPending}
      isDisabled={!isOnline}
      onConfirm={() => mutate(action, { onSettled: onClose })}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
}
