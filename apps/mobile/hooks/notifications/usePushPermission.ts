import { useMutation, useQuery } from "@tanstack/react-query";

import type { PushPermission } from "../../platform/PlatformServices";
import { usePlatform } from "../usePlatform";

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
