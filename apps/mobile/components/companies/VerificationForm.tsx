import type { CompanyConsole } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useVerificationForm } from "../../hooks/companies/useVerificationForm";
import { useGoBack } from "../../hooks/useGoBack";
import { showSuccessToast } from "../../utils/toast";
import { TextField } from "../forms/TextField";
import { FormScreen } from "../layout/FormScreen";
import { Text } from "../ui/Text";
import { WebsiteField } from "./WebsiteField";

export function VerificationForm({
  companyConsole,
}: {
  companyConsole: CompanyConsole;
}): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(`/companies/${companyConsole.company.id}/console`);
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
      <Text color="secondary">{t("companies.verification.summary")}</Text>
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
