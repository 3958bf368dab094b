import type { MemberSummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemoveAdminMutation } from "../../hooks/companies/adminMutations";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { MemberRow } from "../members/MemberRow";
import { Button } from "../ui/Button";

type AdminRowProps = { companyId: string; admin: MemberSummary; isRemovable: boolean };

export function AdminRow({ companyId, admin, isRemovable }: AdminRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === admin.userId;
  const removal = useRemoveAdminMutation(companyId, admin.userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = isCurrentUser ? "leave" : "remove";
  const { name } = admin;
  return (
    <>
      <MemberRow
        member={admin}
        action={
          isRemovable && (
            <Button
              variant="dangerText"
              size="small"
              label={t(`companies.admins.${action}.label`)}
              accessibilityLabel={t(`companies.admins.${action}.namedLabel`, { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmWriteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`companies.admins.${action}.title`, { name })}
        message={t(`companies.admins.${action}.message`)}
        confirmLabel={t(`companies.admins.${action}.confirm`)}
        mutation={removal}
        onSuccess={isCurrentUser ? () => router.dismissTo("/profile") : undefined}
      />
    </>
  );
}
