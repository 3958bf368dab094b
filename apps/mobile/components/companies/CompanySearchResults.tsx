import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type CompanySearch, useCompanySearchQuery } from "../../hooks/companies/companyQueries";
import { getCategoryName } from "../../utils/categories";
import { formatLocation } from "../../utils/countries";
import { joinDetails } from "../../utils/text";
import { CompanyFollowButton } from "../network/CompanyFollowButton";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { Text } from "../ui/Text";
import { CompanyRow } from "./CompanyRow";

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
      renderItem={(company) => (
        <CompanyRow
          company={company}
          subtitle={company.category && getCategoryName(company.category)}
          action={!company.isAdmin && <CompanyFollowButton key={company.id} company={company} />}
        >
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {joinDetails(
              t("companies.openJobCount", { count: company.openJobCount }),
              formatLocation(null, company.country),
            )}
          </Text>
        </CompanyRow>
      )}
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
