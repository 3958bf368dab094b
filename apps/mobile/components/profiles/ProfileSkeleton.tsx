import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement } from "react";

import { radius, sizes } from "../../theme/tokens";
import { ScrollContent } from "../layout/ScrollContent";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { Skeleton, SkeletonBlock } from "../skeletons/Skeleton";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { ProfileIdentity } from "./ProfileIdentity";

function HeaderSkeleton({ identity }: { identity: ReactElement }): ReactElement {
  return (
    <Card>
      {identity}
      <SkeletonBlock width="60%" height={24} borderRadius={radius.pill} />
      <SkeletonBlock width="75%" height={18} />
      <SkeletonBlock height={sizes.control} borderRadius={radius.pill} />
    </Card>
  );
}

export function ProfileSkeleton(): ReactElement {
  const identity = (
    <Row gap="md">
      <SkeletonBlock width={72} height={72} borderRadius={radius.pill} />
      <Column fill gap="sm">
        <SkeletonBlock width="60%" height={20} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="50%" />
      </Column>
    </Row>
  );
  return (
    <>
      <HeaderSkeleton identity={identity} />
      <RowsSkeleton count={5} leading="square" />
    </>
  );
}

/** Shows what a list already knew of the member while the rest of the profile loads. */
export function LoadingProfile({ member }: { member: MemberSummary }): ReactElement {
  return (
    <ScrollContent>
      <HeaderSkeleton identity={<ProfileIdentity member={member} />} />
      <Skeleton>
        <RowsSkeleton count={5} leading="square" />
      </Skeleton>
    </ScrollContent>
  );
}
