import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, type ButtonProps } from "../ui/Button";

export type ButtonLayout = Pick<ButtonProps, "size" | "fill" | "style">;

type FollowButtonProps = ButtonLayout & {
  /** The member or company, for screen readers. */
  name: string;
  isFollowing: boolean;
  onChange: (isFollowing: boolean) => void;
};

export function FollowButton({
  name,
  isFollowing,
  onChange,
  ...layout
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = isFollowing ? "following" : "follow";
  return (
    <Button
      size="small"
      {...layout}
      variant={isFollowing ? "neutral" : "outline"}
      label={t(`network.follow.${state}`)}
      accessibilityLabel={t(`network.follow.${state}Named`, { name })}
      isDisabled={!isOnline}
      onPress={() => onChange(!isFollowing)}
    />
  );
}
