import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { spacing } from "../../theme/tokens";
import { SignOutSheet } from "../settings/SignOutSheet";
import { Button } from "../ui/Button";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

/** Shows the account's address, so that the member can notice a typo in it and start again. */
export function SwitchAccountPrompt(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Column align="center" style={{ marginTop: spacing.lg }}>
      <Text variant="caption" color="secondary" align="center">
        {t("onboarding.account", { email })}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t("onboarding.signOut")}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </Column>
  );
}
