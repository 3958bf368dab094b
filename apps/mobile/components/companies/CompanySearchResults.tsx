import type { CompanyOverview } from "@crewgrid/api-client";
import { router } from "expo-router";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import Building2 from "lucide-react-native/icons/building-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type CompanySearch, useCompanySearchQuery } from "../../hooks/companies/companyQueries";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { getCategoryName } from "../../utils/categories";
import { formatLocation } from "../../utils/countries";
import { joinDetails } from "../../utils/text";
import { CompanyFollowButton } from "../network/CompanyFollowButton";
import { IconCaption } from "../network/IconCaption";
import { MemberRowFooter } from "../network/MemberRowFooter";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { CompanyRow } from "./CompanyRow";

function CompanyResultRow({ company }: { company: CompanyOverview }): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { id, category, country, openJobCount, isAdmin } = company;
  return (
    <>
      <CompanyRow
        company={company}
        subtitle={category && getCategoryName(category)}
        action={!isAdmin && !isNarrowWindow && <CompanyFollowButton key={id} company={company} />}
      />
      <MemberRowFooter>
        <IconCaption
          icon={BriefcaseBusiness}
          color={openJobCount > 0 ? "cyan" : "secondary"}
          text={joinDetails(
            t("companies.openJobCount", { count: openJobCount }),
            formatLocation(null, country),
          )}
        />
      </MemberRowFooter>
    </>
  );
}

type CompanySearchResultsProps = CompanySearch & { header?: ReactNode };

export function CompanySearchResults({
  header,
  ...search
}: CompanySearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useCompanySearchQuery(search);
  return (
    <PagedList
      query={query}
      variant="rows"
      header={header}
      getKey={(company) => company.id}
      renderItem={(company) => <CompanyResultRow company={company} />}
      skeleton={<RowsSkeleton leading="square" />}
      emptyState={
        <EmptyState
          icon={Building2}
          title={t("companies.search.emptyTitle")}
          message={t("companies.search.emptyMessage")}
          action={{
            label: t("companies.mine.create"),
            onPress: () => router.push("/companies/new"),
          }}
        />
      }
    />
  );
}
