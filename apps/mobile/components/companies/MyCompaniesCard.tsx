import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMyCompaniesQuery } from "../../hooks/companies/companyQueries";
import { joinDetails } from "../../utils/text";
import { QueryView } from "../states/QueryView";
import { RowGroup } from "../ui/RowGroup";
import { CompanyRow } from "./CompanyRow";

/** Links the Profile tab to each company's console. Most members have none, so it has no skeleton. */
export function MyCompaniesCard(): ReactElement | null {
  const { t } = useTranslation();
  const query = useMyCompaniesQuery();
  if (query.isPending) return null;
  return (
    <QueryView isInline query={query}>
      {({ items: companies }) =>
        companies.length > 0 && (
          <RowGroup title={t("companies.mine.title")}>
            {companies.map((company) => (
              <CompanyRow
                key={company.id}
                company={company}
                subtitle={joinDetails(
                  t(`plans.${company.plan}`),
                  t("companies.openJobCount", { count: company.openJobCount }),
                )}
                onPress={() => router.push(`/companies/${company.id}/console`)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
