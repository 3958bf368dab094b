import type { FollowedCompany } from "@crewgrid/api-client";
import type { ReactElement } from "react";

import { useFollowCompanyMutation } from "../../hooks/network/followQueries";
import { type ButtonLayout, FollowButton } from "./FollowButton";

type CompanyFollowButtonProps = ButtonLayout & {
  company: Pick<FollowedCompany, "id" | "name" | "following">;
};

export function CompanyFollowButton({
  company,
  ...layout
}: CompanyFollowButtonProps): ReactElement {
  const { mutate } = useFollowCompanyMutation(company.id);
  return (
    <FollowButton
      {...layout}
      name={company.name}
      isFollowing={company.following}
      onChange={mutate}
    />
  );
}
