import type { MemberSummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Avatar, type AvatarProps } from "../media/Avatar";
import { ListRow, type ListRowProps } from "../ui/ListRow";

type MemberRowProps = Omit<ListRowProps, "title" | "leading" | "icon" | "tone"> & {
  member: MemberSummary;
  avatarSize?: AvatarProps["size"];
};

/** A member's avatar, name and headline. A press opens their profile unless `onPress` is given. */
export function MemberRow({ member, avatarSize = 48, ...rowProps }: MemberRowProps): ReactElement {
  return (
    <ListRow
      title={member.name}
      subtitle={member.headline}
      numberOfLines={2}
      leading={<Avatar member={member} size={avatarSize} />}
      onPress={() => router.push(`/members/${member.userId}`)}
      {...rowProps}
    />
  );
}
