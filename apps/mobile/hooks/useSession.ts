import type { User } from "@crewgrid/api-client";
import { Image } from "expo-image";

import { deleteUnreferencedAttachments } from "../stores/attachments";
import type { ActiveSession } from "../stores/authentication";
import { useAppContext } from "./useAppContext";
import { useAuthentication } from "./useAuthentication";

/** The layouts navigate when the session changes, so a caller of these functions does not. */
type SessionControls = {
  user: User | null;
  /** Also replaces the access token of the current account. */
  startSession: (session: ActiveSession) => void;
  updateUser: (user: User) => void;
  /** Deletes the account's data from the device. Works offline. */
  signOut: () => void;
};

export function useSession(): SessionControls {
  const { services, stores } = useAppContext();
  const user = useAuthentication(({ session }) => session?.user ?? null);
  const updateUser = useAuthentication((state) => state.updateUser);

  function signOut(): void {
    if (!user) {
      return;
    }
    stores.authentication.getState().endSession();
    stores.drafts.getState().clearAccount(user.id);
    stores.accountValues.getState().clearAccount(user.id);
    Promise.all([
      deleteUnreferencedAttachments(services.attachments, stores.drafts),
      services.files.deleteTemporaryFiles(),
      Image.clearDiskCache(),
    ]).catch(services.crashReporter.reportError);
  }

  function startSession(session: ActiveSession): void {
    if (user && user.id !== session.user.id) {
      signOut();
      // The stack still holds the screens of the previous account.
      stores.authentication.getState().setPendingLink("/");
    }
    stores.authentication.getState().startSession(session);
  }

  return { user, startSession, updateUser, signOut };
}
