import {
  acceptConnection,
  type Client,
  declineConnection,
  type Relationship,
  removeConnection,
  requestConnection,
  withdrawConnection,
  zConnection,
} from "@crewgrid/api-client";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { getErrorStatus, isUnavailableError } from "../../api/errors";
import { showSuccessToast } from "../../utils/toast";
import { useApiClient } from "../useApiClient";
import { useHaptics } from "../useHaptics";
import { useInvalidateQueries } from "../useInvalidateQueries";
import { useRecordCache } from "../useRecordCache";
import { type RelatedMember, useRelationshipCache } from "./useRelationshipCache";

const PENDING_REQUEST_ROUTES = {
  accept: acceptConnection,
  decline: declineConnection,
  withdraw: withdrawConnection,
};

type ConnectionAction = "request" | "remove" | keyof typeof PENDING_REQUEST_ROUTES;

/** Returns what the action changed in the relationship. */
async function sendAction(
  client: Client,
  { userId, relationship }: RelatedMember,
  action: ConnectionAction,
): Promise<Partial<Relationship>> {
  if (action === "request") {
    const headers = { "Idempotency-Key": randomUUID() };
    const { data } = await requestConnection({ client, headers, body: { addresseeId: userId } });
    return data.member.relationship;
  }
  if (relationship.connectionId === null) {
    throw new Error(`action "${action}" requires a connectionId, got null`);
  }
  const path = { id: relationship.connectionId };
  if (action === "remove") {
    await removeConnection({ client, path });
    return { connectionState: "none", connectionId: null };
  }
  const { data } = await PENDING_REQUEST_ROUTES[action]({ client, path });
  return data.member.relationship;
}

export function useConnectionMutation(
  member: RelatedMember,
  action: ConnectionAction,
): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const client = useApiClient();
  const { playSuccess } = useHaptics();
  const { updateRelationship } = useRelationshipCache();
  const { removeRecord } = useRecordCache(zConnection);
  const invalidateQueries = useInvalidateQueries();
  const { userId, name, relationship } = member;

  return useMutation({
    mutationFn: () => sendAction(client, member, action),
    onSuccess(changes) {
      // A request that crosses the other member's request connects the pair.
      const result = changes.connectionState === "connected" ? "accept" : action;
      playSuccess();
      showSuccessToast(t(`network.connect.results.${result}`, { name }));

      if (relationship.connectionId) removeRecord(relationship.connectionId);
      updateRelationship(userId, changes);
      invalidateQueries("listConnections");
      if (result !== "request") invalidateQueries("getProfile", "listSuggestions");
      if (result === "accept") {
        invalidateQueries("listFeedPosts", "listFollowers", "listFollowedMembers");
      }
    },
    onError(error) {
      // The other member has changed the relationship since it was loaded.
      if (getErrorStatus(error) === 409 || isUnavailableError(error)) {
        invalidateQueries("listConnections", "getProfile", "listSuggestions", "searchPeople");
      }
    },
  });
}
