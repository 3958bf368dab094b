import { registerPushToken } from "@crewgrid/api-client";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import { useEffect } from "react";

import { isTransientError } from "../../api/errors";
import type { PushPermission, PushService } from "../../platform/PlatformServices";
import { isValidLink } from "../../utils/deepLinks";
import { useAccessToken } from "../useAccessToken";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { usePlatform } from "../usePlatform";

const MAX_REGISTRATION_RETRIES = 5;

type PushPermissionState = {
  /** Undefined while it loads, and in the web version. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
};

export function usePushPermission(): PushPermissionState {
  const { push } = usePlatform();
  // As a query, the permission is read again when the member returns from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: [{ _id: "pushPermission" }],
    queryFn: () => push?.getPermission(),
    enabled: push !== null,
    networkMode: "always",
  });
  const request = useMutation({
    mutationFn: async () => push?.requestPermission(),
    onSuccess: () => refetch(),
  });
  return { permission, requestPermission: () => request.mutate() };
}

/** Registers the device for the current access token, once the member has allowed notifications. */
export function usePushRegistration(): void {
  const client = useApiClient();
  const { push } = usePlatform();
  const accessToken = useAccessToken();
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();

  const { mutate: registerDevice } = useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async (service: PushService) =>
      registerPushToken({ client, body: await service.getDeviceToken() }),
    retry: (retryCount, error) => retryCount < MAX_REGISTRATION_RETRIES && isTransientError(error),
  });

  useEffect(() => {
    if (push && accessToken && isOnline && permission === "granted") registerDevice(push);
  }, [accessToken, isOnline, permission, push, registerDevice]);
}

/** Opens the screen of a tapped push. */
export function usePushNavigation(): void {
  const { push } = usePlatform();
  useEffect(
    () =>
      push?.subscribeToTaps((link) => {
        if (link.startsWith("/") && isValidLink(link)) router.push(link as Href);
      }),
    [push],
  );
}
