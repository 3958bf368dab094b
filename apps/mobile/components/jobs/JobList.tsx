import type { Job } from "@crewgrid/api-client";
import type { ReactElement, ReactNode } from "react";

import type { PagedQuery } from "../../hooks/usePagedQuery";
import { radius } from "../../theme/tokens";
import { IdentitySkeleton } from "../skeletons/RowsSkeleton";
import { SkeletonBlock } from "../skeletons/Skeleton";
import { PagedList } from "../states/PagedList";
import { Card } from "../ui/Card";
import { Row } from "../ui/Stack";
import { JobCard } from "./JobCard";

const SKELETON_CARD_COUNT = 4;
const SKELETON_TAG_WIDTHS = [68, 52, 72];

function JobCardSkeleton(): ReactElement {
  return (
    <Card>
      <IdentitySkeleton leading="square" />
      <Row gap="sm">
        {SKELETON_TAG_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={24} borderRadius={radius.pill} />
        ))}
      </Row>
      <Row justify="space-between">
        <SkeletonBlock width="36%" height={14} />
        <SkeletonBlock width="38%" height={24} borderRadius={radius.pill} />
      </Row>
    </Card>
  );
}

type JobListProps = {
  query: PagedQuery<Job>;
  emptyState: ReactElement;
  header?: ReactNode;
  hasCompactStates?: boolean;
};

export function JobList(props: JobListProps): ReactElement {
  return (
    <PagedList
      {...props}
      getKey={(job) => job.id}
      renderItem={(job) => <JobCard job={job} />}
      skeleton={Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <JobCardSkeleton key={index} />
      ))}
    />
  );
}
