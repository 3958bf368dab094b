import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionMutation } from "../../hooks/network/useConnectionMutation";
import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, type ButtonProps } from "../ui/Button";
import { EndConnectionSheet } from "./EndConnectionSheet";

type ConnectButtonProps = Pick<ButtonProps, "variant" | "isDisabled" | "style"> & {
  member: RelatedMember;
};

/** Connect, Accept, Pending or Connected. A press on the last two offers to undo it. */
export function ConnectButton({
  member,
  variant = "outline",
  isDisabled,
  style,
}: ConnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const state = member.relationship.connectionState;
  const { mutate, isPending } = useConnectionMutation(
    member,
    state === "incoming" ? "accept" : "request",
  );
  const canConnect = state === "none" || state === "incoming";
  return (
    <>
      <Button
        size="small"
        style={style}
        variant={canConnect ? variant : "neutral"}
        label={t(`network.connect.labels.${state}`)}
        accessibilityLabel={t(`network.connect.namedLabels.${state}`, { name: member.name })}
        isLoading={isPending}
        isDisabled={isDisabled || !isOnline}
        onPress={canConnect ? mutate : () => setIsConfirming(true)}
      />
      <EndConnectionSheet
        member={member}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
