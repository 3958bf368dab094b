import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type NamedMember, useBlockMutation } from "../../hooks/network/blockQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import { ConfirmSheet } from "../ui/ConfirmSheet";

type BlockMemberSheetProps = {
  member: NamedMember;
  isOpen: boolean;
  onClose: () => void;
  /** For a screen that shows the member, and so has to close. */
  onBlocked?: () => void;
};

export function BlockMemberSheet({
  member,
  isOpen,
  onClose,
  onBlocked,
}: BlockMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useBlockMutation(member, () => {
    onClose();
    onBlocked?.();
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("network.block.title", { name: member.name })}
      message={t("network.block.message")}
      confirmLabel={t("network.block.label")}
      isLoading={isPending}
      isDisabled={!isOnline}
      onConfirm={mutate}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
}
