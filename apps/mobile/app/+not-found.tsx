import { useRouter } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../components/layout/DetailScreen";
import { EmptyState } from "../components/states/EmptyState";

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <DetailScreen title={t("system.notFound.header")}>
      <EmptyState
        icon={Compass}
        title={t("system.notFound.title")}
        message={t("system.notFound.message")}
        action={{ label: t("system.notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </DetailScreen>
  );
}
