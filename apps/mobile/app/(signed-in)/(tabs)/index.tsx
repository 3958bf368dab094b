import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/layout/TabScreen";
import { Feed } from "../../../components/posts/Feed";
import { TopTabs } from "../../../components/ui/TopTabs";

const SECTIONS = ["network", "news"] as const;

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("network");
  const tabs = SECTIONS.map((value) => ({ value, label: t(`posts.home.${value}`) }));
  return (
    <TabScreen
      isBranded
      title={t("common.navigation.home")}
      tabs={<TopTabs tabs={tabs} value={section} onChange={setSection} />}
    >
      {section === "network" && <Feed />}
    </TabScreen>
  );
}
