import { useState, type ReactElement } from "react";

import { RealtimeProvider } from "../../components/chat/RealtimeProvider";
import { AppFrame } from "../../components/layout/AppFrame";
import { AccountCacheProvider } from "../../components/shell/AccountCacheProvider";
import { AccountStack } from "../../components/shell/AccountStack";
import { SessionRedirect } from "../../components/shell/SessionRedirect";
import { useAuthentication } from "../../hooks/useAuthentication";
import { useSessionStatus } from "../../hooks/useSessionStatus";

// Puts the tabs below a screen that a link opens, so that Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactElement {
  const isSignedIn = useSessionStatus() === "signed-in";
  const userId = useAuthentication(({ session }) => session?.user.id);
  const [wasOpenedWithoutSession] = useState(!isSignedIn);

  if (!isSignedIn) {
    return <SessionRedirect shouldRememberLink={wasOpenedWithoutSession} />;
  }
  return (
    <AccountCacheProvider key={userId}>
      <RealtimeProvider>
        <AppFrame>
          <AccountStack />
        </AppFrame>
      </RealtimeProvider>
    </AccountCacheProvider>
  );
}
