import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../../api/errors";
import { CompanyHeader } from "../../../../components/companies/CompanyHeader";
import { CompanyMenu } from "../../../../components/companies/CompanyMenu";
import { CompanyJobList } from "../../../../components/jobs/CompanyJobList";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { CardsSkeleton } from "../../../../components/skeletons/CardsSkeleton";
import { HiddenBanner } from "../../../../components/states/HiddenBanner";
import { QueryView } from "../../../../components/states/QueryView";
import { Card } from "../../../../components/ui/Card";
import { ExpandableText } from "../../../../components/ui/ExpandableText";
import { SectionHeader } from "../../../../components/ui/SectionHeader";
import { useCompanyQuery } from "../../../../hooks/companies/companyQueries";
import { useCompanyJobsQuery } from "../../../../hooks/jobs/jobQueries";

export default function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompanyQuery(id);
  // Starts the list's request together with the company's.
  useCompanyJobsQuery(id);
  const loadedCompany = getAvailableData(query);

  return (
    <DetailScreen
      title={loadedCompany?.name ?? t("companies.title")}
      actions={loadedCompany && <CompanyMenu company={loadedCompany} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton leading="square" />}>
        {(company) => (
          <CompanyJobList
            companyId={id}
            header={
              <>
                {company.hidden && <HiddenBanner />}
                <CompanyHeader
                  company={company}
                  followerCount={query.isPlaceholderData ? undefined : company.followerCount}
                />
                {company.about !== "" && (
                  <Card>
                    <SectionHeader title={t("companies.about")} />
                    <ExpandableText text={company.about} />
                  </Card>
                )}
              </>
            }
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
