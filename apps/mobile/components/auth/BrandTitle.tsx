import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { Logo } from "../ui/Logo";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

/** The logo and name for a screen's header. On a wide window, `BrandFrame` shows them instead. */
export function BrandTitle(): ReactElement | null {
  const { t } = useTranslation();
  const isWideWindow = useIsWideWindow();

  if (isWideWindow) return null;
  return (
    <Row gap="sm">
      <Logo size={28} />
      <Text variant="heading">{t("common.appName")}</Text>
    </Row>
  );
}
