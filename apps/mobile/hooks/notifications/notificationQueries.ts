import {
  listNotificationPreferencesOptions,
  listNotificationsOptions,
  type Notification,
  type NotificationPreferences,
  type NotificationTopic,
  updateNotificationPreference,
  zNotificationPreference,
} from "@crewgrid/api-client";
import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApiClient } from "../useApiClient";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";
import { useRecordCache } from "../useRecordCache";
import { useToggleMutation } from "../useToggleMutation";

export type DeliveryChannel = "push" | "mail";

export function useNotificationsQuery(): PagedQuery<Notification> {
  return usePagedQuery(listNotificationsOptions({ client: useApiClient() }));
}

export function useNotificationPreferencesQuery(): UseQueryResult<NotificationPreferences> {
  return useQuery(listNotificationPreferencesOptions({ client: useApiClient() }));
}

export function useSetChannelMutation(
  topic: NotificationTopic,
  channel: DeliveryChannel,
): UseMutationResult<unknown, Error, boolean> {
  const client = useApiClient();
  const { updateRecord } = useRecordCache(zNotificationPreference, "topic");
  return useToggleMutation({
    scopeId: `notification-preference:${topic}:${channel}`,
    send: (isOn) => updateNotificationPreference({ client, body: { topic, [channel]: isOn } }),
    updateCache: (isOn) =>
      updateRecord(topic, (preference) => ({ ...preference, [channel]: isOn })),
  });
}
