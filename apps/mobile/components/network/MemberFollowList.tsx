import type { MemberFollow } from "@crewgrid/api-client";
import type { ReactElement } from "react";

import type { PagedQuery } from "../../hooks/usePagedQuery";
import { MemberRow } from "../members/MemberRow";
import { PagedList } from "../states/PagedList";
import { MemberFollowButton } from "./MemberFollowButton";

type MemberFollowListProps = {
  query: PagedQuery<MemberFollow>;
  emptyState: ReactElement;
  header?: ReactElement;
};

export function MemberFollowList(props: MemberFollowListProps): ReactElement {
  return (
    <PagedList
      {...props}
      variant="rows"
      getKey={({ member }) => member.userId}
      renderItem={({ member }) => (
        <MemberRow
          member={member}
          action={<MemberFollowButton key={member.userId} member={member} />}
        />
      )}
    />
  );
}
