import { markNotificationsRead, type Notification, zNotification } from "@crewgrid/api-client";
import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { useRecordCache } from "../useRecordCache";
import { useUnreadCounts } from "./useUnreadCounts";

/**
 * While the screen has focus, marks everything up to the first of `notifications` as read. Returns
 * the ids that it has marked, which stay highlighted until the screen closes.
 */
export function useMarkNotificationsRead(notifications: Notification[] = []): string[] {
  const client = useApiClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCounts().notifications;
  const { updateRecord } = useRecordCache(zNotification);
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);

  const { mutate: markRead } = useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async (until: string) => {
      await markNotificationsRead({ client, body: { until } });
      return unreadIds;
    },
    onSuccess: (ids) => {
      setMarkedIds((previousIds) => [...previousIds, ...ids]);
      ids.forEach((id) => updateRecord(id, (notification) => ({ ...notification, read: true })));
    },
  });

  const newestTime = notifications[0]?.createdAt;
  const shouldMark = isFocused && isOnline && (unreadCount > 0 || unreadIds.length > 0);
  useEffect(() => {
    if (shouldMark && newestTime) markRead(newestTime);
  }, [markRead, newestTime, shouldMark]);

  return markedIds;
}
