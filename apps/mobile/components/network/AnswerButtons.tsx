import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionMutation } from "../../hooks/network/useConnectionMutation";
import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, type ButtonProps } from "../ui/Button";
import { Row } from "../ui/Stack";

type AnswerButtonsProps = { member: RelatedMember; acceptVariant: ButtonProps["variant"] };

/** Accept and Decline, for the request that `member` has sent. */
export function AnswerButtons({ member, acceptVariant }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useConnectionMutation(member);
  const pendingAction = isPending ? variables : undefined;
  const { name } = member;
  return (
    <Row gap="sm">
      <Button
        fill
        size="small"
        variant={acceptVariant}
        label={t("network.connect.labels.incoming")}
        accessibilityLabel={t("network.connect.namedLabels.incoming", { name })}
        isLoading={pendingAction === "accept"}
        isDisabled={!isOnline || pendingAction === "decline"}
        onPress={() => mutate("accept")}
      />
      <Button
        fill
        size="small"
        variant="neutral"
        label={t("network.connect.decline")}
        accessibilityLabel={t("network.connect.declineNamed", { name })}
        isLoading={pendingAction === "decline"}
        isDisabled={!isOnline || pendingAction === "accept"}
        onPress={() => mutate("decline")}
      />
    </Row>
  );
}
