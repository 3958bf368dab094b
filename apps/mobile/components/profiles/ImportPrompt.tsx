import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function ImportPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={FileUp} size={48} />
        <Column fill>
          <Text variant="bodyStrong">{t("profiles.importPrompt.title")}</Text>
          <Text variant="caption" color="secondary">
            {t("profiles.importPrompt.message")}
          </Text>
        </Column>
      </Row>
      <Button label={t("profiles.importPrompt.action")} onPress={() => router.push("/import")} />
    </Card>
  );
}
