import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanyEditor } from "../../../../../components/companies/CompanyEditor";
import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { useCompanyConsoleQuery } from "../../../../../hooks/companies/companyQueries";
import { useGoBack } from "../../../../../hooks/useGoBack";
import { showSuccessToast } from "../../../../../utils/toast";

export default function EditCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompanyConsoleQuery(id);
  const goBack = useGoBack(`/companies/${id}/console`);

  function closeEditor(): void {
    showSuccessToast(t("companies.form.saved"));
    goBack();
  }

  return (
    <QueryScreen title={t("companies.form.editTitle")} query={query}>
      {(companyConsole) => <CompanyEditor companyConsole={companyConsole} onSaved={closeEditor} />}
    </QueryScreen>
  );
}
