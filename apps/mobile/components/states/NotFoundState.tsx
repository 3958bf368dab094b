import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGoBack } from "../../hooks/useGoBack";
import { EmptyState } from "./EmptyState";

type NotFoundStateProps = { title?: string; message?: string; isCompact?: boolean };

export function NotFoundState({ title, message, isCompact }: NotFoundStateProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon={SearchX}
      title={title ?? t("states.notFound.title")}
      message={message ?? t("states.notFound.message")}
      action={{ label: t("states.notFound.action"), onPress: goBack }}
      isCompact={isCompact}
    />
  );
}
