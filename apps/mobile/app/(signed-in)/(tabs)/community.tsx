import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ForumSection } from "../../../components/forum/ForumSection";
import { TabScreen } from "../../../components/layout/TabScreen";
import { ProjectsSection } from "../../../components/projects/ProjectsSection";
import { SearchField } from "../../../components/ui/SearchField";
import { TopTabs } from "../../../components/ui/TopTabs";
import { useSearchText } from "../../../hooks/search/useSearchText";

const SECTIONS = ["forum", "projects"] as const;

export default function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = SECTIONS.find((name) => name === tab) ?? "forum";
  const { q, fieldProps } = useSearchText();
  return (
    <TabScreen
      title={t("common.navigation.community")}
      search={<SearchField {...fieldProps} placeholder={t(`${section}.searchPlaceholder`)} />}
      tabs={
        <TopTabs
          tabs={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={(newSection) => router.setParams({ tab: newSection })}
        />
      }
    >
      {section === "forum" ? <ForumSection q={q} /> : <ProjectsSection q={q} />}
    </TabScreen>
  );
}
