import type { Connection, NetworkMember } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTimeAgo } from "../../hooks/useAge";
import { MemberRow } from "../members/MemberRow";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { AnswerButtons } from "./AnswerButtons";
import { EndConnectionSheet } from "./EndConnectionSheet";
import { MemberRowFooter } from "./MemberRowFooter";

function WithdrawButton({ member }: { member: NetworkMember }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="neutral"
        label={t("network.requests.withdraw")}
        accessibilityLabel={t("network.requests.withdrawNamed", { name: member.name })}
        onPress={() => setIsOpen(true)}
      />
      <EndConnectionSheet member={member} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function RequestRow({ request }: { request: Connection }): ReactElement {
  const { t } = useTranslation();
  const { id, member, direction, updatedAt } = request;
  const age = useTimeAgo(updatedAt);
  // The keys reset the buttons' state when the list recycles this row for another request.
  return (
    <>
      <MemberRow
        member={member}
        hasChevron={false}
        action={direction === "outgoing" && <WithdrawButton key={id} member={member} />}
      >
        <Text variant="small" color="secondary">
          {t(`network.requests.${direction}.age`, { age })}
        </Text>
      </MemberRow>
      {direction === "incoming" && (
        <MemberRowFooter>
          <AnswerButtons key={id} member={member} acceptVariant="outline" />
        </MemberRowFooter>
      )}
    </>
  );
}
