import { openURL } from "expo-linking";
import { router } from "expo-router";
import Link2Off from "lucide-react-native/icons/link-2-off";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { getErrorStatus } from "../../api/errors";
import { useConsumeLinkMutation } from "../../hooks/auth/useConsumeLinkMutation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSession } from "../../hooks/useSession";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { EmptyState } from "../states/EmptyState";
import { Button } from "../ui/Button";
import { Column } from "../ui/Stack";
import type { SessionHandler } from "./MagicSignIn";
import { RequestErrorBanner } from "./RequestErrorBanner";

function InvalidLinkState(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const action = user
    ? { label: t("auth.magicLink.goHome"), onPress: (): void => router.dismissTo("/") }
    : {
        label: t("auth.magicLink.requestNew"),
        onPress: (): void => router.replace("/auth/email-link"),
      };
  return (
    <EmptyState
      icon={Link2Off}
      tone="warning"
      title={t("auth.magicLink.invalidTitle")}
      message={t("auth.magicLink.invalidMessage")}
      action={action}
    />
  );
}

type MagicLinkPromptProps = { token?: string; onVerified: SessionHandler };

/** Consumes `token` only on a press, because mail scanners open links. */
export function MagicLinkPrompt({ token, onVerified }: MagicLinkPromptProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const isWideWindow = useIsWideWindow();
  const { mutate, isPending, error } = useConsumeLinkMutation(onVerified);

  if (!token || getErrorStatus(error) === 422) return <InvalidLinkState />;
  return (
    <EmptyState
      icon={MailCheck}
      title={t("auth.magicLink.confirmTitle")}
      message={
        user
          ? t("auth.magicLink.confirmSwitchMessage", { email: user.email })
          : t("auth.magicLink.confirmMessage")
      }
      action={{
        label: t("auth.magicLink.confirm"),
        isLoading: isPending,
        isDisabled: !isOnline,
        onPress: () => mutate(token),
      }}
    >
      {Platform.OS === "web" && !isWideWindow && (
        <Button
          variant="text"
          label={t("auth.magicLink.openApp")}
          onPress={() => void openURL(`crewgrid://auth/magic?token=${encodeURIComponent(token)}`)}
        />
      )}
      <Column style={{ alignSelf: "stretch" }}>
        <RequestErrorBanner error={error} onRetry={() => mutate(token)} />
      </Column>
    </EmptyState>
  );
}
