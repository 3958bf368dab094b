import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";

/** Marks content that a moderator has hidden. */
export function HiddenBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={EyeOff}
      title={t("states.hidden.title")}
      message={t("states.hidden.message")}
    />
  );
}
