import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MyApplicationList } from "../../../components/applications/MyApplicationList";
import { OpenJobList } from "../../../components/jobs/OpenJobList";
import { SavedJobList } from "../../../components/jobs/SavedJobList";
import { TabScreen } from "../../../components/layout/TabScreen";
import { SearchField } from "../../../components/ui/SearchField";
import { TopTabs } from "../../../components/ui/TopTabs";
import { useSavedJobsQuery } from "../../../hooks/jobs/jobQueries";
import { useSearchText } from "../../../hooks/search/useSearchText";

const SECTIONS = ["open", "saved", "applications"] as const;

type Section = (typeof SECTIONS)[number];

function openSection(tab: Section): void {
  router.setParams({ tab });
}

export default function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = SECTIONS.find((name) => name === tab) ?? "open";
  const { q, fieldProps } = useSearchText();
  // Loaded in every section, so that the saved jobs are in the offline cache.
  useSavedJobsQuery();

  function changeText(newText: string): void {
    fieldProps.onChangeText(newText);
    if (section !== "open") openSection("open");
  }

  return (
    <TabScreen
      title={t("common.navigation.jobs")}
      search={
        <SearchField
          {...fieldProps}
          onChangeText={changeText}
          placeholder={t("jobs.searchPlaceholder")}
        />
      }
      tabs={
        <TopTabs
          tabs={SECTIONS.map((value) => ({ value, label: t(`jobs.sections.${value}`) }))}
          value={section}
          onChange={openSection}
        />
      }
    >
      {section === "open" && <OpenJobList q={q} onClearText={() => changeText("")} />}
      {section === "saved" && <SavedJobList onBrowse={() => openSection("open")} />}
      {section === "applications" && <MyApplicationList onFindJobs={() => openSection("open")} />}
    </TabScreen>
  );
}
