import { router } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../ui/ListRow";

export function CreateCompanyRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Building2}
      title={t("companies.mine.create")}
      subtitle={t("companies.mine.createHint")}
      onPress={() => router.push("/companies/new")}
    />
  );
}
