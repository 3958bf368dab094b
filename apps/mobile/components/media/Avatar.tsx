import type { ReactElement } from "react";

import { selectById } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";
import { InitialsImage } from "./InitialsImage";

const AVATAR_TONES = ["primary", "cyan", "success", "warning", "error", "info"] as const;

export type AvatarProps = {
  /** `null` for a deleted member. */
  member: { userId: string; name: string; photoUrl?: string | null } | null;
  size?: 32 | 40 | 48 | 72;
};

export function Avatar({ member, size = 40 }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const tone = member ? selectById(AVATAR_TONES, member.userId) : "neutral";
  return (
    <InitialsImage
      name={member?.name ?? "?"}
      url={member?.photoUrl}
      size={size}
      borderRadius={size / 2}
      colors={tones[tone]}
    />
  );
}
