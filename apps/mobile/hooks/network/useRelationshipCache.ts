import { type NetworkMember, zNetworkMember, zProfile } from "@crewgrid/api-client";

import { useRecordCache } from "../useRecordCache";

export type RelatedMember = Pick<NetworkMember, "userId" | "name" | "relationship">;

/** Matches a row of a people list and a profile, of which only the profile has a count. */
const cachedMemberSchema = zNetworkMember
  .pick({ userId: true, relationship: true })
  .extend({ followerCount: zProfile.shape.followerCount.optional() });

type RelationshipCache = {
  updateRelationship: (userId: string, changes: Partial<RelatedMember["relationship"]>) => void;
  removeMember: (userId: string) => void;
};

/** Changes a member in every cached people list and in their cached profile. */
export function useRelationshipCache(): RelationshipCache {
  const { updateRecord, removeRecord } = useRecordCache(cachedMemberSchema, "userId");
  return {
    updateRelationship: (userId, changes) =>
      updateRecord(userId, (member) => {
        const relationship = { ...member.relationship, ...changes };
        if (member.followerCount === undefined) return { ...member, relationship };
        const countChange = Number(relationship.following) - Number(member.relationship.following);
        return { ...member, relationship, followerCount: member.followerCount + countChange };
      }),
    removeMember: removeRecord,
  };
}
