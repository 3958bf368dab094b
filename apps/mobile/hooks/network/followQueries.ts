import {
  followCompany,
  type FollowedCompany,
  followMember,
  listFollowedCompaniesOptions,
  listFollowedMembersOptions,
  listFollowersOptions,
  type MemberFollow,
  unfollowCompany,
  unfollowMember,
  zFollowedCompany,
} from "@crewgrid/api-client";
import type { UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import { useApiClient } from "../useApiClient";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";
import { useToggleMutation } from "../useToggleMutation";
import { useRelationshipCache } from "./useRelationshipCache";

const cachedCompanySchema = zFollowedCompany
  .pick({ id: true, following: true })
  .extend({ followerCount: z.number().optional() });

type FollowMutation = UseMutationResult<unknown, Error, boolean>;

export function useFollowersQuery(): PagedQuery<MemberFollow> {
  return usePagedQuery(listFollowersOptions({ client: useApiClient() }));
}

export function useFollowedMembersQuery(): PagedQuery<MemberFollow> {
  return usePagedQuery(listFollowedMembersOptions({ client: useApiClient() }));
}

export function useFollowedCompaniesQuery(): PagedQuery<FollowedCompany> {
  return usePagedQuery(listFollowedCompaniesOptions({ client: useApiClient() }));
}

/** An unfollowed member stays in an open Following list, so that a mistaken tap can be undone. */
export function useFollowMemberMutation(userId: string): FollowMutation {
  const client = useApiClient();
  const { updateRelationship } = useRelationshipCache();
  const invalidateQueries = useInvalidateQueries();
  return useToggleMutation({
    scopeId: `follow:${userId}`,
    async send(following) {
      await (following ? followMember : unfollowMember)({ client, path: { userId } });
      if (following) invalidateQueries("listFollowedMembers");
    },
    updateCache: (following) => updateRelationship(userId, { following }),
    onSuccess: () => invalidateQueries("listFeedPosts", "getProfile"),
  });
}

/** An unfollowed company also stays in an open Following list. */
export function useFollowCompanyMutation(id: string): FollowMutation {
  const client = useApiClient();
  const { updateRecord } = useRecordCache(cachedCompanySchema);
  const invalidateQueries = useInvalidateQueries();
  return useToggleMutation({
    scopeId: `follow:${id}`,
    async send(following) {
      await (following ? followCompany : unfollowCompany)({ client, path: { id } });
      if (following) invalidateQueries("listFollowedCompanies");
    },
    updateCache: (following) =>
      updateRecord(id, (company) => {
        if (company.followerCount === undefined) return { ...company, following };
        const countChange = Number(following) - Number(company.following);
        return { ...company, following, followerCount: company.followerCount + countChange };
      }),
  });
}
