import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { VerificationForm } from "../../../../../components/companies/VerificationForm";
import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { useCompanyConsoleQuery } from "../../../../../hooks/companies/companyQueries";

export default function VerifyCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompanyConsoleQuery(id);
  return (
    <QueryScreen title={t("companies.verification.title")} query={query}>
      {(companyConsole) => <VerificationForm companyConsole={companyConsole} />}
    </QueryScreen>
  );
}
