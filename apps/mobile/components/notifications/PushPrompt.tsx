import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import { useAccountValue } from "../../hooks/useAccountValue";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type PushPromptProps = {
  /** What the member gains from notifications at this point. */
  message: string;
  /** `card` scrolls with a list; `bar` spans the screen under its header. */
  variant?: "card" | "bar";
};

/** Offers the system's permission dialog, until the member accepts or declines the offer. */
export function PushPrompt({ message, variant = "card" }: PushPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, requestPermission } = usePushPermission();
  const [isDismissed, setIsDismissed] = useAccountValue("push-prompt-dismissed", false);
  if (permission !== "undetermined" || isDismissed) return null;

  function acceptPrompt(): void {
    // Android still reports "undetermined" after a first refusal, because it can ask once more.
    setIsDismissed(true);
    requestPermission();
  }

  return (
    <Row style={[styles.prompt, styles[variant]]}>
      <Text variant="caption" weight="medium" style={styles.message}>
        {message}
      </Text>
      <Button
        variant="outline"
        size="small"
        label={t("notifications.push.turnOn")}
        onPress={acceptPrompt}
      />
      <IconButton
        icon={X}
        color="secondary"
        label={t("notifications.push.notNow")}
        onPress={() => setIsDismissed(true)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  prompt: {
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingVertical: spacing.sm,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  card: { borderWidth: 1, borderRadius: radius.lg },
  bar: { borderBottomWidth: 1 },
  message: { flex: 1, marginRight: spacing.md },
}));
