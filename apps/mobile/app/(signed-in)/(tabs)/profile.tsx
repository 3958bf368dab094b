import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/layout/TabScreen";
import { OwnProfile } from "../../../components/profiles/OwnProfile";

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.navigation.profile")}>
      <OwnProfile />
    </TabScreen>
  );
}
