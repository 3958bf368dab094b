import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionMutation } from "../../hooks/network/useConnectionMutation";
import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, type ButtonProps } from "../ui/Button";
import { EndConnectionSheet } from "./EndConnectionSheet";

/** What a press does without confirmation. In the other states it asks to end the connection. */
const IMMEDIATE_ACTIONS = {
  none: "request",
  incoming: "accept",
  outgoing: null,
  connected: null,
} as const;

type ConnectButtonProps = Pick<ButtonProps, "variant" | "isDisabled" | "style"> & {
  member: RelatedMember;
};

/** Connect, Accept, Pending or Connected. */
export function ConnectButton({
  member,
  variant = "outline",
  isDisabled,
  style,
}: ConnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useConnectionMutation(member);
  const state = member.relationship.connectionState;
  const action = IMMEDIATE_ACTIONS[state];
  return (
    <>
      <Button
        size="small"
        style={style}
        variant={action ? variant : "neutral"}
        label={t(`network.connect.labels.${state}`)}
        accessibilityLabel={t(`network.connect.namedLabels.${state}`, { name: member.name })}
        isLoading={isPending}
        isDisabled={isDisabled || !isOnline}
        onPress={() => (action ? mutate(action) : setIsConfirming(true))}
      />
      <EndConnectionSheet
        member={member}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
