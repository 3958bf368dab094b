import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ConnectionList } from "../../../components/network/ConnectionList";
import { FollowerList } from "../../../components/network/FollowerList";
import { FollowingList } from "../../../components/network/FollowingList";
import { RequestList } from "../../../components/network/RequestList";
import { TopTabs } from "../../../components/ui/TopTabs";

const SECTIONS = ["requests", "connections", "following", "followers"] as const;

export default function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const section = SECTIONS.find((value) => value === parameters.tab) ?? "requests";
  const tabs = SECTIONS.map((value) => ({ value, label: t(`network.tabs.${value}`) }));
  return (
    <DetailScreen
      title={t("network.title")}
      tabs={<TopTabs tabs={tabs} value={section} onChange={(tab) => router.setParams({ tab })} />}
    >
      {section === "requests" && <RequestList />}
      {section === "connections" && <ConnectionList />}
      {section === "following" && <FollowingList />}
      {section === "followers" && <FollowerList />}
    </DetailScreen>
  );
}
