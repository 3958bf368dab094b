import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OnboardingForm } from "../../hooks/onboarding/useOnboardingForm";
import { MEMBER_TYPE_OPTIONS } from "../../utils/memberTypes";
import { ChoiceField } from "../forms/ChoiceField";
import { CountryField } from "../forms/CountryField";
import { NameAndHeadlineFields } from "../forms/NameAndHeadlineFields";

export function DetailsFields({ form }: Pick<OnboardingForm, "form">): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <NameAndHeadlineFields form={form} />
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
