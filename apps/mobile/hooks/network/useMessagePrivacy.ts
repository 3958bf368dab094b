import { type MessagePrivacy, updateProfile } from "@crewgrid/api-client";
import { useMutation } from "@tanstack/react-query";

import { useApplyProfileChanges } from "../profiles/useApplyProfileChanges";
import { useApiClient } from "../useApiClient";
import { useCurrentUser } from "../useCurrentUser";
import { useSession } from "../useSession";

type MessagePrivacySetting = {
  /** The chosen value while it is being saved, and the stored one otherwise. */
  messagePrivacy: MessagePrivacy | undefined;
  saveMessagePrivacy: (messagePrivacy: MessagePrivacy) => void;
};

export function useMessagePrivacy(): MessagePrivacySetting {
  const client = useApiClient();
  const user = useCurrentUser();
  const { updateUser } = useSession();
  const applyProfileChanges = useApplyProfileChanges();

  const { mutate, isPending, variables } = useMutation({
    scope: { id: "messagePrivacy" },
    mutationFn: (messagePrivacy: MessagePrivacy) =>
      updateProfile({ client, body: { messagePrivacy } }),
    onSuccess(_response, messagePrivacy) {
      updateUser({ ...user, profile: user.profile && { ...user.profile, messagePrivacy } });
      applyProfileChanges({ messagePrivacy });
    },
  });
  return {
    messagePrivacy: isPending ? variables : user.profile?.messagePrivacy,
    saveMessagePrivacy: mutate,
  };
}
