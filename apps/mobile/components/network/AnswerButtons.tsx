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
  const acceptMutation = useConnectionMutation(member, "accept");
  const declineMutation = useConnectionMutation(member, "decline");
  const { name } = member;
  return (
    <Row gap="sm">
      <Button
        fill
        size="small"
        variant={acceptVariant}
        label={t("network.connect.labels.incoming")}
        accessibilityLabel={t("network.connect.namedLabels.incoming", { name })}
        isLoading={acceptMutation.isPending}
        isDisabled={!isOnline || declineMutation.isPending}
        onPress={acceptMutation.mutate}
      />
      <Button
        fill
        size="small"
        variant="neutral"
        label={t("network.connect.decline")}
        accessibilityLabel={t("network.connect.declineNamed", { name })}
        isLoading={declineMutation.isPending}
        isDisabled={!isOnline || acceptMutation.isPending}
        onPress={declineMutation.mutate}
      />
    </Row>
  );
}
