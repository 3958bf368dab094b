import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type NamedMember, useBlockMutation } from "../../hooks/network/blockQueries";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";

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
  const mutation = useBlockMutation(member, onBlocked);
  return (
    <ConfirmWriteSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("network.block.title", { name: member.name })}
      message={t("network.block.message")}
      confirmLabel={t("network.block.label")}
      mutation={mutation}
    />
  );
}
