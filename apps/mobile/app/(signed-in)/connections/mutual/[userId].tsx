import { useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { FindPeopleState } from "../../../../components/network/FindPeopleState";
import { PeopleList } from "../../../../components/search/PeopleList";
import { useMutualConnectionsQuery } from "../../../../hooks/network/connectionQueries";

export default function MutualConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useMutualConnectionsQuery(userId);
  return (
    <DetailScreen title={t("network.mutual.title")}>
      <PeopleList
        query={query}
        emptyState={
          <FindPeopleState
            icon={Users}
            title={t("network.mutual.emptyTitle")}
            message={t("network.mutual.emptyMessage")}
          />
        }
      />
    </DetailScreen>
  );
}
