import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { Button, type ButtonProps } from "../ui/Button";
import { openChat } from "./openChat";

type MessageButtonProps = Pick<ButtonProps, "variant" | "style"> & { member: RelatedMember };

export function MessageButton({ member, ...buttonProps }: MessageButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      size="small"
      label={t("network.message.label")}
      accessibilityLabel={t("network.message.named", { name: member.name })}
      isDisabled={!member.relationship.canMessage}
      onPress={() => openChat(member.userId)}
    />
  );
}
