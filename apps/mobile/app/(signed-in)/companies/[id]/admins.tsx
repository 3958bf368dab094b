import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../../api/errors";
import { AddAdminButton } from "../../../../components/companies/AddAdminButton";
import { AdminRow } from "../../../../components/companies/AdminRow";
import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { RowsSkeleton } from "../../../../components/skeletons/RowsSkeleton";
import { QueryView } from "../../../../components/states/QueryView";
import { RowGroup } from "../../../../components/ui/RowGroup";
import { Text } from "../../../../components/ui/Text";
import { useCompanyConsoleQuery } from "../../../../hooks/companies/companyQueries";

export default function CompanyAdminsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompanyConsoleQuery(id);
  const companyConsole = getAvailableData(query);
  return (
    <DetailScreen
      title={t("companies.admins.title")}
      footer={companyConsole && <AddAdminButton companyConsole={companyConsole} />}
    >
      <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
        {({ admins }) => (
          <ScrollContent>
            <Text color="secondary">{t("companies.admins.summary")}</Text>
            <RowGroup>
              {admins.map((admin) => (
                <AdminRow
                  key={admin.userId}
                  companyId={id}
                  admin={admin}
                  isRemovable={admins.length > 1}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </DetailScreen>
  );
}
