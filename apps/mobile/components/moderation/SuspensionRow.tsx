import type { Suspension } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTimeAgo } from "../../hooks/useAge";
import { MemberRow } from "../members/MemberRow";
import { MemberRowFooter } from "../network/MemberRowFooter";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { RestoreMemberSheet } from "./SuspensionSheets";

export function SuspensionRow({ suspension }: { suspension: Suspension }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { member, reason, createdAt } = suspension;
  const age = useTimeAgo(createdAt);
  return (
    <>
      <MemberRow
        member={member}
        subtitle={t("moderation.suspensions.since", { age })}
        action={
          <Button
            variant="outline"
            size="small"
            label={t("moderation.suspensions.restore")}
            accessibilityLabel={t("moderation.suspensions.restoreNamed", { name: member.name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <MemberRowFooter>
        <Text variant="caption">{reason}</Text>
      </MemberRowFooter>
      {isConfirming && (
        <RestoreMemberSheet member={member} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
