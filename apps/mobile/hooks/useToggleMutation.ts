import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { isCancel } from "axios";

import { useHaptics } from "./useHaptics";

type ToggleOptions = {
  /** Identifies the toggle, such as `like:{postId}`. Requests of one scope are sent in order. */
  scopeId: string;
  send: (isOn: boolean) => Promise<unknown>;
  /** Called with `isOn` at once, and with `!isOn` to roll back. */
  updateCache: (isOn: boolean) => void;
  onSuccess?: () => void;
};

/** The last value that the server accepted. Requests that are queued together share one. */
type ServerState = { isOn: boolean };

/** An optimistic on/off write, such as like, follow or save. */
export function useToggleMutation({
  scopeId,
  send,
  updateCache,
  onSuccess,
}: ToggleOptions): UseMutationResult<unknown, Error, boolean> {
  const mutationCache = useQueryClient().getMutationCache();
  const { playImpact } = useHaptics();
  const pendingFilter = { mutationKey: [scopeId], status: "pending" } as const;

  return useMutation({
    mutationKey: [scopeId],
    scope: { id: scopeId },
    mutationFn: (isOn: boolean) => send(isOn),
    onMutate: (isOn): ServerState => {
      playImpact();
      updateCache(isOn);
      const queuedState = mutationCache.find(pendingFilter)?.state.context;
      return (queuedState as ServerState | undefined) ?? { isOn: !isOn };
    },
    onSuccess: (_result, isOn, serverState) => {
      serverState.isOn = isOn;
      onSuccess?.();
    },
    onError: (error, isOn, serverState) => {
      const isLastRequest = mutationCache.findAll(pendingFilter).length === 1;
      if (isLastRequest && serverState?.isOn !== isOn && !isCancel(error)) {
        updateCache(!isOn);
      }
    },
  });
}
