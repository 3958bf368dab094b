import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useFollowedCompaniesQuery,
  useFollowedMembersQuery,
} from "../../hooks/network/followQueries";
import { CompanyRow } from "../companies/CompanyRow";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { ChoiceChips } from "../ui/ChoiceChips";
import { CompanyFollowButton } from "./CompanyFollowButton";
import { FindPeopleState } from "./FindPeopleState";
import { MemberFollowList } from "./MemberFollowList";

const TARGET_TYPES = ["people", "companies"] as const;

function FollowedMembers({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberFollowList
      query={useFollowedMembersQuery()}
      header={header}
      emptyState={
        <FindPeopleState
          icon={UserRoundCheck}
          title={t("network.following.emptyTitle")}
          message={t("network.following.emptyMessage")}
        />
      }
    />
  );
}

function FollowedCompanies({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      variant="rows"
      query={useFollowedCompaniesQuery()}
      header={header}
      skeleton={<RowsSkeleton leading="square" />}
      getKey={(company) => company.id}
      renderItem={(company) => (
        <CompanyRow
          company={company}
          action={<CompanyFollowButton key={company.id} company={company} />}
        />
      )}
      emptyState={
        <EmptyState
          icon={Building2}
          title={t("network.following.noCompaniesTitle")}
          message={t("network.following.noCompaniesMessage")}
          action={{
            label: t("network.following.findCompanies"),
            onPress: () => router.dismissTo("/search?tab=companies"),
          }}
        />
      }
    />
  );
}

export function FollowingList(): ReactElement {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState<(typeof TARGET_TYPES)[number]>("people");
  const List = targetType === "people" ? FollowedMembers : FollowedCompanies;
  return (
    <List
      header={
        <ChoiceChips
          values={TARGET_TYPES}
          value={targetType}
          getLabel={(value) => t(`network.following.${value}`)}
          onChange={setTargetType}
        />
      }
    />
  );
}
