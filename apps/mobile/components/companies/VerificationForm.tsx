import type { CompanyConsole } from "@crewgrid/api-client";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useVerificationForm } from "../../hooks/companies/useVerificationForm";
import { useGoBack } from "../../hooks/useGoBack";
import { showSuccessToast } from "../../utils/toast";
import { TextField } from "../forms/TextField";
import { FormScreen } from "../layout/FormScreen";
import { Banner } from "../ui/Banner";
import { WebsiteField } from "./WebsiteField";

export function VerificationForm({
  companyConsole,
}: {
  companyConsole: CompanyConsole;
}): ReactElement {
  const { t } = useTranslation();
  const { company } = companyConsole;
  const goBack = useGoBack(`/companies/${company.id}/console`);
  const { form, submit, isSubmitting } = useVerificationForm(companyConsole, () => {
    showSuccessToast(t("companies.verification.sent"));
    goBack();
  });
  return (
    <FormScreen
      title={t("companies.verification.title")}
      submitLabel={t("companies.verification.submit")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Banner
        icon={BadgeCheck}
        title={t("companies.verification.summaryTitle", { name: company.name })}
        message={t("companies.verification.summary")}
      />
      <WebsiteField
        control={form.control}
        name="website"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("registrationNumber")}
      />
      <TextField
        control={form.control}
        name="registrationNumber"
        label={t("companies.verification.registrationNumber")}
        hint={t("companies.verification.registrationHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
