import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import { useAccountValue } from "../../hooks/useAccountValue";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type PushPromptProps = {
  /** What the member gains from notifications at this point. */
  message: string;
  style?: StyleProp<ViewStyle>;
};

/** Offers the system's permission dialog, until the member accepts or declines the offer. */
export function PushPrompt({ message, style }: PushPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const [isDismissed, setIsDismissed] = useAccountValue("push-prompt-dismissed", false);
  if (permission !== "undetermined" || isDismissed) return null;

  function acceptPrompt(): void {
    // Android still reports "undetermined" after a first refusal, because it can ask once more.
    setIsDismissed(true);
    requestPermission();
  }

  return (
    <Card style={style}>
      <Row gap="md">
        <IconTile icon={BellRing} />
        <Column fill>
          <Text variant="label">{message}</Text>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" wrap>
        <Button
          variant="text"
          size="small"
          label={t("notifications.push.notNow")}
          onPress={() => setIsDismissed(true)}
        />
        <Button
          variant="outline"
          size="small"
          label={t("notifications.push.turnOn")}
          onPress={acceptPrompt}
        />
      </Row>
    </Card>
  );
}
