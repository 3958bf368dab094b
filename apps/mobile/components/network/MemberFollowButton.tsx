import type { ReactElement } from "react";

import { useFollowMemberMutation } from "../../hooks/network/followQueries";
import type { RelatedMember } from "../../hooks/network/useRelationshipCache";
import { type ButtonLayout, FollowButton } from "./FollowButton";

type MemberFollowButtonProps = ButtonLayout & { member: RelatedMember };

export function MemberFollowButton({ member, ...layout }: MemberFollowButtonProps): ReactElement {
  const { mutate } = useFollowMemberMutation(member.userId);
  return (
    <FollowButton
      {...layout}
      name={member.name}
      isFollowing={member.relationship.following}
      onChange={mutate}
    />
  );
}
