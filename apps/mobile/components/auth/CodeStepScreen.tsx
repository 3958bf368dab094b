import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement, ReactNode } from "react";
import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CodeRequest } from "../../hooks/auth/useRequestCodeMutation";
import type { ApiForm } from "../../hooks/useApiForm";
import { CodeField } from "../forms/CodeField";
import { ResendCodeButton } from "./ResendCodeButton";
import { StepScreen, type StepScreenProps } from "./StepScreen";

type CodeStepScreenProps<Values extends { code: string }> = Pick<
  StepScreenProps,
  "summary" | "submitLabel" | "submitVariant" | "onBack"
> & {
  request: CodeRequest;
  codeForm: ApiForm<Values>;
  /** Further fields under the code. */
  children?: ReactNode;
  /** The field in `children` that the return key moves to. Without it, that key submits. */
  nextFieldName?: FieldPath<Values>;
};

/** Takes the code that `request` mailed, and offers to send a new one. */
export function CodeStepScreen<Values extends { code: string }>({
  request,
  codeForm,
  children,
  nextFieldName,
  ...stepProps
}: CodeStepScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = codeForm;
  return (
    <StepScreen
      {...stepProps}
      icon={MailOpen}
      title={t("auth.code.title")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      error={error}
    >
      <CodeField
        control={form.control}
        name={"code" as FieldPath<Values>}
        label={t("auth.code.label")}
        hint={t("auth.code.hint")}
        enterKeyHint={nextFieldName ? "next" : "go"}
        onSubmitEditing={nextFieldName ? () => form.setFocus(nextFieldName) : submit}
      />
      {children}
      <ResendCodeButton request={request} />
    </StepScreen>
  );
}
