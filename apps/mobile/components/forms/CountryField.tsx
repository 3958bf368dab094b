import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { COUNTRY_OPTIONS } from "../../utils/countries";
import type { PresetFieldProps } from "./Field";
import { SelectField } from "./SelectField";

export function CountryField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t("forms.country")}
      placeholder={t("forms.chooseCountry")}
      options={COUNTRY_OPTIONS}
      {...props}
    />
  );
}
