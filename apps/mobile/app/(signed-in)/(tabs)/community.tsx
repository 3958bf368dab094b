import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/layout/TabScreen";

export default function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.navigation.community")}>{null}</TabScreen>;
}
