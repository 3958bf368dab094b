import type { ProjectMember } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MemberRow } from "../members/MemberRow";
import { Badge } from "../ui/Badge";

export function ProjectMemberRow({
  member,
  role,
}: Pick<ProjectMember, "member" | "role">): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberRow
      member={member}
      avatarSize={40}
      numberOfLines={1}
      trailing={role === "owner" && <Badge tone="primary" label={t("projects.roles.owner")} />}
    />
  );
}
