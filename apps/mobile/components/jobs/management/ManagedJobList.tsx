import type { Job, JobStatus } from "@crewgrid/api-client";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useManagedJobsQuery } from "../../../hooks/jobs/jobQueries";
import { ChoiceChips } from "../../ui/ChoiceChips";
import { EmptyState } from "../../states/EmptyState";
import { PagedList } from "../../states/PagedList";
import { SectionHeader } from "../../ui/SectionHeader";
import { ManagedJobCard } from "./ManagedJobCard";
import { ManageJobMenu } from "./ManageJobMenu";

const STATUSES: JobStatus[] = ["open", "draft", "closed"];

type ManagedJobListProps = { companyId: string; header?: ReactNode };

/** A company's jobs by status with an admin's actions, under `header`. */
export function ManagedJobList({ companyId, header }: ManagedJobListProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<JobStatus>("open");
  // The menu is outside the rows, because an action can remove its job's row from the list.
  const [menu, setMenu] = useState<{ job: Job; isOpen: boolean }>();
  const query = useManagedJobsQuery(companyId, status);

  function formatStatusLabel(value: JobStatus): string {
    return `${t(`jobs.manage.tabs.${value}`)} ${query.data?.counts[value] ?? ""}`.trim();
  }

  return (
    <>
      <PagedList
        query={{ ...query, data: query.isPlaceholderData ? undefined : query.data }}
        hasCompactStates
        header={
          <>
            {header}
            <SectionHeader title={t("jobs.manage.title")} />
            <ChoiceChips
              values={STATUSES}
              value={status}
              getLabel={formatStatusLabel}
              onChange={setStatus}
            />
          </>
        }
        getKey={(job) => job.id}
        renderItem={(job) => (
          <ManagedJobCard job={job} onOpenMenu={() => setMenu({ job, isOpen: true })} />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon={BriefcaseBusiness}
            title={t(`jobs.manage.empty.${status}.title`)}
            message={t(`jobs.manage.empty.${status}.message`)}
          />
        }
      />
      {menu && (
        <ManageJobMenu
          key={menu.job.id}
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}
