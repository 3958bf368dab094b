import { router, useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../../api/errors";
import { ConsoleHeader } from "../../../../components/companies/ConsoleHeader";
import { ManagedJobList } from "../../../../components/jobs/management/ManagedJobList";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { CardsSkeleton } from "../../../../components/skeletons/CardsSkeleton";
import { QueryView } from "../../../../components/states/QueryView";
import { Button } from "../../../../components/ui/Button";
import { useCompanyConsoleQuery } from "../../../../hooks/companies/companyQueries";
import { useManagedJobsQuery } from "../../../../hooks/jobs/jobQueries";

export default function CompanyConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompanyConsoleQuery(id);
  // Starts the list's request together with the console's.
  useManagedJobsQuery(id, "open");
  const isAdmin = getAvailableData(query) !== undefined;

  return (
    <DetailScreen
      title={t("companies.console.title")}
      footer={
        isAdmin && (
          <Button
            icon={Plus}
            label={t("companies.console.postJob")}
            onPress={() => router.push(`/jobs/new?companyId=${id}`)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton leading="square" />}>
        {(companyConsole) => (
          <ManagedJobList
            companyId={id}
            header={<ConsoleHeader companyConsole={companyConsole} />}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
