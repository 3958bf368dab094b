import type { ReactElement, ReactNode } from "react";
import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CodePurpose } from "../../hooks/auth/useRequestCodeMutation";
import type { ApiForm } from "../../hooks/useApiForm";
import { CodeField } from "../forms/CodeField";
import { ResendCodeButton } from "./ResendCodeButton";
import { StepScreen, type StepScreenProps } from "./StepScreen";

type CodeStepScreenProps<Values extends { code: string }> = Pick<
  StepScreenProps,
  "summary" | "submitLabel" | "submitVariant" | "onBack"
> & {
  purpose: CodePurpose;
  email: string;
  codeForm: ApiForm<Values>;
  /** Further fields under the code. */
  children?: ReactNode;
};

/** Takes the code that was mailed to `email`, and offers to send a new one. */
export function CodeStepScreen<Values extends { code: string }>({
  purpose,
  email,
  codeForm,
  children,
  ...stepProps
}: CodeStepScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = codeForm;
  return (
    <StepScreen
      {...stepProps}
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
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {children}
      <ResendCodeButton purpose={purpose} email={email} />
    </StepScreen>
  );
}
