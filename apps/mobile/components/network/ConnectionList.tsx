import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConnectionsQuery } from "../../hooks/network/connectionQueries";
import { useSearchText } from "../../hooks/search/useSearchText";
import { MemberRow } from "../members/MemberRow";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { SearchField } from "../ui/SearchField";
import { ConnectionActions } from "./ConnectionActions";
import { FindPeopleState } from "./FindPeopleState";

export function ConnectionList(): ReactElement {
  const { t } = useTranslation();
  const { q, fieldProps } = useSearchText();
  return (
    <PagedList
      variant="rows"
      query={useConnectionsQuery(q)}
      getKey={(connection) => connection.id}
      renderItem={({ id, member }) => (
        <MemberRow member={member} action={<ConnectionActions key={id} member={member} />} />
      )}
      header={
        <SearchField {...fieldProps} placeholder={t("network.connections.searchPlaceholder")} />
      }
      emptyState={
        q ? (
          <EmptyState
            isCompact
            icon={SearchX}
            title={t("network.connections.noMatchTitle")}
            message={t("common.noMatches", { query: q })}
          />
        ) : (
          <FindPeopleState
            icon={Users}
            title={t("network.connections.emptyTitle")}
            message={t("network.connections.emptyMessage")}
          />
        )
      }
    />
  );
}
