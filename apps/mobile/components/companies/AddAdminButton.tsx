import type { CompanyConsole, MemberSummary } from "@crewgrid/api-client";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddAdminMutation } from "../../hooks/companies/adminMutations";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { ConnectionPickerSheet } from "../network/ConnectionPickerSheet";
import { Button } from "../ui/Button";

type AddAdminSheetProps = { companyId: string; member: MemberSummary; onClose: () => void };

function AddAdminSheet({ companyId, member, onClose }: AddAdminSheetProps): ReactElement {
  const { t } = useTranslation();
  const addition = useAddAdminMutation(companyId, member.userId);
  return (
    <ConfirmWriteSheet
      isOpen
      onClose={onClose}
      isDestructive={false}
      title={t("companies.admins.addTitle", { name: member.name })}
      message={t("companies.admins.addMessage")}
      confirmLabel={t("companies.admins.addConfirm")}
      mutation={addition}
    />
  );
}

export function AddAdminButton({
  companyConsole,
}: {
  companyConsole: CompanyConsole;
}): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedMember, setPickedMember] = useState<MemberSummary>();

  return (
    <>
      <Button
        icon={UserPlus}
        label={t("companies.admins.add")}
        onPress={() => setIsPicking(true)}
      />
      <ConnectionPickerSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t("companies.admins.add")}
        excludedUserIds={companyConsole.admins.map(({ userId }) => userId)}
        onSelect={setPickedMember}
      />
      {pickedMember && (
        <AddAdminSheet
          companyId={companyConsole.company.id}
          member={pickedMember}
          onClose={() => setPickedMember(undefined)}
        />
      )}
    </>
  );
}
