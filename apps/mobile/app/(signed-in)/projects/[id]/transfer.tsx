import type { MemberSummary } from "@crewgrid/api-client";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { MemberRow } from "../../../../components/members/MemberRow";
import { NoMembersState } from "../../../../components/projects/NoMembersState";
import { TransferSheet } from "../../../../components/projects/TransferSheet";
import { PagedList } from "../../../../components/states/PagedList";
import { Text } from "../../../../components/ui/Text";
import { useProjectMembersQuery } from "../../../../hooks/projects/projectQueries";
import { useCurrentUser } from "../../../../hooks/useCurrentUser";

export default function TransferProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const membersQuery = useProjectMembersQuery(id);
  const [newOwner, setNewOwner] = useState<MemberSummary>();
  const candidates = membersQuery.data?.items.filter(({ userId }) => userId !== user.id);

  return (
    <DetailScreen title={t("projects.transfer.action")}>
      <PagedList
        query={{ ...membersQuery, data: candidates }}
        variant="rows"
        header={
          candidates?.length !== 0 && (
            <Text color="secondary">{t("projects.transfer.introduction")}</Text>
          )
        }
        getKey={({ userId }) => userId}
        renderItem={({ member }) => (
          <MemberRow member={member} avatarSize={40} onPress={() => setNewOwner(member)} />
        )}
        emptyState={<NoMembersState projectId={id} />}
      />
      {newOwner && (
        <TransferSheet projectId={id} newOwner={newOwner} onClose={() => setNewOwner(undefined)} />
      )}
    </DetailScreen>
  );
}
