import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/layout/TabScreen";
import { NewsList } from "../../../components/news/NewsList";
import { Feed } from "../../../components/posts/Feed";
import { TopTabs } from "../../../components/ui/TopTabs";

const SECTIONS = ["network", "news"] as const;

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = SECTIONS.find((name) => name === tab) ?? "network";
  const tabs = SECTIONS.map((value) => ({ value, label: t(`posts.home.${value}`) }));
  return (
    <TabScreen
      isBranded
      title={t("common.navigation.home")}
      tabs={
        <TopTabs
          tabs={tabs}
          value={section}
          onChange={(newSection) => router.setParams({ tab: newSection })}
        />
      }
    >
      {section === "network" ? <Feed /> : <NewsList />}
    </TabScreen>
  );
}
