import { type Block, blockMember, listBlocksOptions, unblockMember } from "@crewgrid/api-client";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRelationshipCache } from "./useRelationshipCache";

export type NamedMember = { userId: string; name: string };

type BlockMutation = UseMutationResult<unknown, Error, void>;

export function useBlocksQuery(): PagedQuery<Block> {
  return usePagedQuery(listBlocksOptions({ client: useApiClient() }));
}

export function useBlockMutation(
  { userId, name }: NamedMember,
  onBlocked?: () => void,
): BlockMutation {
  const { t } = useTranslation();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { removeMember } = useRelationshipCache();
  return useMutation({
    mutationFn: () => blockMember({ client, path: { userId } }),
    onSuccess() {
      onBlocked?.();
      showSuccessToast(t("network.block.blocked", { name }));
      removeMember(userId);
      // Any query can hold content of the blocked member.
      void queryClient.invalidateQueries();
    },
  });
}

export function useUnblockMutation({ userId, name }: NamedMember): BlockMutation {
  const { t } = useTranslation();
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unblockMember({ client, path: { userId } }),
    // The mutation stays pending until the refreshed list no longer has the member.
    async onSuccess() {
      showSuccessToast(t("network.blockedList.unblocked", { name }));
      await queryClient.invalidateQueries();
    },
  });
}
