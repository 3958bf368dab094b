import type { NetworkMember } from "@crewgrid/api-client";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionsQuery } from "../../hooks/network/connectionQueries";
import { usePeopleQuery } from "../../hooks/search/searchQueries";
import { useSearchText } from "../../hooks/search/useSearchText";
import { spacing } from "../../theme/tokens";
import { DetailScreen } from "../layout/DetailScreen";
import { MemberRow } from "../members/MemberRow";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { SearchField } from "../ui/SearchField";
import { SectionHeader } from "../ui/SectionHeader";
import { Column } from "../ui/Stack";

function RecipientRow({ member }: { member: NetworkMember }): ReactElement {
  const { t } = useTranslation();
  const { canMessage } = member.relationship;
  return canMessage ? (
    <MemberRow
      member={member}
      numberOfLines={1}
      onPress={() => router.setParams({ recipientId: member.userId })}
    />
  ) : (
    <MemberRow member={member} subtitle={t("chat.new.connectionsOnly")} />
  );
}

function ConnectionRecipients(): ReactElement {
  const { t } = useTranslation();
  const query = useConnectionsQuery("");
  return (
    <PagedList
      query={query}
      variant="rows"
      header={query.data?.items.length ? <SectionHeader title={t("chat.new.connections")} /> : null}
      getKey={({ id }) => id}
      renderItem={({ member }) => <RecipientRow member={member} />}
      emptyState={
        <EmptyState
          isCompact
          icon={Users}
          title={t("chat.new.noConnectionsTitle")}
          message={t("chat.new.noConnectionsMessage")}
        />
      }
    />
  );
}

function MatchingRecipients({ q }: { q: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePeopleQuery({ q });
  return (
    <PagedList
      query={query}
      variant="rows"
      getKey={({ userId }) => userId}
      renderItem={(member) => <RecipientRow member={member} />}
      emptyState={
        <EmptyState
          isCompact
          icon={SearchX}
          title={t("chat.new.noMatchesTitle")}
          message={t("common.noMatches", { query: q })}
        />
      }
    />
  );
}

/** Lists the member's connections, and searches all members once they type. */
export function RecipientPicker(): ReactElement {
  const { t } = useTranslation();
  const { q, fieldProps } = useSearchText();
  return (
    <DetailScreen
      title={t("chat.new.title")}
      tabs={
        <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
          <SearchField {...fieldProps} placeholder={t("chat.new.search")} />
        </Column>
      }
    >
      {q ? <MatchingRecipients q={q} /> : <ConnectionRecipients />}
    </DetailScreen>
  );
}
