import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";

export function PhotoPermissionBanner({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={ImageOff}
      title={t("forms.photo.permissionTitle")}
      message={t("forms.photo.permissionMessage")}
      action={{ label: t("forms.photo.openSettings"), onPress: onOpenSettings }}
    />
  );
}
