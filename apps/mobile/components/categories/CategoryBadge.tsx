import type { Category } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORY_STYLES } from "../../utils/categories";
import { Badge } from "../ui/Badge";

export function CategoryBadge({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`categories.${category}.shortName`)} {...CATEGORY_STYLES[category]} />;
}
