import type { MemberSummary } from "@crewgrid/api-client";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProjectMembersQuery } from "../../hooks/projects/projectQueries";
import { useSearchText } from "../../hooks/search/useSearchText";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { MemberRow } from "../members/MemberRow";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { SearchField } from "../ui/SearchField";
import { Text } from "../ui/Text";
import { NoMembersState } from "./NoMembersState";

type OwnerCandidateListProps = { projectId: string; onSelect: (member: MemberSummary) => void };

/** A project's members other than the current user, searchable by name. */
export function OwnerCandidateList({ projectId, onSelect }: OwnerCandidateListProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { q, fieldProps } = useSearchText();
  const membersQuery = useProjectMembersQuery(projectId, { q: q || undefined });
  const candidates = membersQuery.data?.items.filter(({ userId }) => userId !== user.id);
  const isOnlyMember = q === "" && candidates?.length === 0;

  return (
    <PagedList
      query={{ ...membersQuery, data: candidates }}
      variant="rows"
      header={
        !isOnlyMember && (
          <>
            <Text color="secondary">{t("projects.transfer.introduction")}</Text>
            <SearchField {...fieldProps} placeholder={t("projects.members.search")} />
          </>
        )
      }
      getKey={({ userId }) => userId}
      renderItem={({ member }) => (
        <MemberRow
          member={member}
          avatarSize={40}
          numberOfLines={1}
          onPress={() => onSelect(member)}
        />
      )}
      emptyState={
        isOnlyMember ? (
          <NoMembersState projectId={projectId} />
        ) : (
          <EmptyState
            isCompact
            icon={SearchX}
            title={t("projects.members.noMatchTitle")}
            message={t("common.noMatches", { query: q })}
          />
        )
      }
    />
  );
}
