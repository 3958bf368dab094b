import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFollowersQuery } from "../../hooks/network/followQueries";
import { EmptyState } from "../states/EmptyState";
import { MemberFollowList } from "./MemberFollowList";

export function FollowerList(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberFollowList
      query={useFollowersQuery()}
      emptyState={
        <EmptyState
          icon={Users}
          title={t("network.followers.emptyTitle")}
          message={t("network.followers.emptyMessage")}
          action={{
            label: t("network.followers.writePost"),
            onPress: () => router.push("/posts/new"),
          }}
        />
      }
    />
  );
}
