import { registerPushToken } from "@crewgrid/api-client";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { isTransientError } from "../../api/errors";
import type { PushService } from "../../platform/PlatformServices";
import { useAccessToken } from "../useAccessToken";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";
import { usePlatform } from "../usePlatform";
import { usePushPermission } from "./usePushPermission";

const MAX_REGISTRATION_RETRIES = 5;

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
