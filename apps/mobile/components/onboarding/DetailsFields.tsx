import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OnboardingForm } from "../../hooks/onboarding/useOnboardingForm";
import { MEMBER_TYPE_OPTIONS } from "../../utils/memberTypes";
import { MAX_HEADLINE_LENGTH } from "../../utils/validation";
import { ChoiceField } from "../forms/ChoiceField";
import { CountryField } from "../forms/CountryField";
import { TextField } from "../forms/TextField";

export function DetailsFields({ form }: Pick<OnboardingForm, "form">): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t("onboarding.details.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("headline")}
      />
      <TextField
        control={control}
        name="headline"
        label={t("onboarding.details.headline")}
        placeholder={t("onboarding.details.headlinePlaceholder")}
        maxLength={MAX_HEADLINE_LENGTH}
        autoComplete="organization-title"
        enterKeyHint="done"
      />
      <CountryField control={control} name="country" />
      <ChoiceField
        control={control}
        name="memberType"
        label={t("onboarding.details.memberType")}
        options={MEMBER_TYPE_OPTIONS}
      />
    </>
  );
}
