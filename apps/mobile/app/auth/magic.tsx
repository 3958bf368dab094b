import type { Session } from "@crewgrid/api-client";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandFrame } from "../../components/auth/BrandFrame";
import { MagicLinkPrompt } from "../../components/auth/MagicLinkPrompt";
import { MagicSignIn } from "../../components/auth/MagicSignIn";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useSession } from "../../hooks/useSession";

export default function MagicLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { startSession } = useSession();

  function completeSignIn(session: Session): void {
    startSession(session);
    router.dismissTo("/");
  }

  return (
    <MagicSignIn key={token} onComplete={completeSignIn}>
      {(onVerified) => (
        <BrandFrame>
          <DetailScreen title={t("auth.signIn.title")} backButton="close">
            <ScrollContent>
              <MagicLinkPrompt token={token} onVerified={onVerified} />
            </ScrollContent>
          </DetailScreen>
        </BrandFrame>
      )}
    </MagicSignIn>
  );
}
