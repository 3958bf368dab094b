import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeletionCodeForm } from "../../hooks/settings/accountForms";
import { CodeStepScreen } from "../auth/CodeStepScreen";
import type { CodeStepProps } from "../auth/MailedCodeFlow";

export function DeletionCodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const codeForm = useDeletionCodeForm();
  return (
    <CodeStepScreen
      request={{ purpose: "deleteAccount" }}
      codeForm={codeForm}
      onBack={onBack}
      summary={t("settings.deletion.sent", { email })}
      submitLabel={t("settings.deletion.confirm")}
      submitVariant="danger"
    />
  );
}
