import type { Job, JobStatus } from "@crewgrid/api-client";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useManagedJobsQuery } from "../../hooks/jobs/jobQueries";
import { spacing } from "../../theme/tokens";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { Chip } from "../ui/Chip";
import { SectionHeader } from "../ui/SectionHeader";
import { Column, Row } from "../ui/Stack";
import { ManagedJobCard } from "./management/ManagedJobCard";
import { ManageJobMenu } from "./management/ManageJobMenu";

const STATUSES: JobStatus[] = ["open", "draft", "closed"];

type ManagedJobListProps = { companyId: string; header?: ReactNode };

/** A company's jobs by status with an admin's actions, under `header`. */
export function ManagedJobList({ companyId, header }: ManagedJobListProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<JobStatus>("open");
  // The menu is outside the rows, because an action can remove its job's row from the list.
  const [menu, setMenu] = useState<{ job: Job; isOpen: boolean }>();
  const query = useManagedJobsQuery(companyId, status);

  const controls = (
    <Column gap="xs" style={{ marginTop: spacing.xs, marginBottom: -spacing.xs }}>
      <SectionHeader title={t("jobs.manage.title")} />
      <Row
        wrap
        role="radiogroup"
        aria-label={t("jobs.manage.title")}
        style={{ columnGap: spacing.sm }}
      >
        {STATUSES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={`${t(`jobs.manage.tabs.${value}`)} ${query.data?.counts[value] ?? ""}`.trim()}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </Row>
    </Column>
  );

  return (
    <>
      <PagedList
        query={{ ...query, data: query.isPlaceholderData ? undefined : query.data }}
        hasCompactStates
        header={
          <>
            {header}
            {controls}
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
