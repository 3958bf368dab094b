import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CATEGORY_OPTIONS } from "../../utils/categories";
import type { PresetFieldProps } from "./Field";
import { SelectField } from "./SelectField";

export function CategoryField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t("forms.category")}
      placeholder={t("forms.chooseCategory")}
      options={CATEGORY_OPTIONS}
      {...props}
    />
  );
}
