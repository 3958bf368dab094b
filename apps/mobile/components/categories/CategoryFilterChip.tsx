import type { Category } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORY_OPTIONS } from "../../utils/categories";
import { FilterChip } from "../ui/FilterChip";

type CategoryFilterChipProps = {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
};

export function CategoryFilterChip(props: CategoryFilterChipProps): ReactElement {
  const { t } = useTranslation();
  return <FilterChip label={t("forms.category")} options={CATEGORY_OPTIONS} {...props} />;
}
