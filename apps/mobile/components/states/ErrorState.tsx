import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, getErrorStatus } from "../../api/errors";
import { useGoBack } from "../../hooks/useGoBack";
import { EmptyState } from "./EmptyState";
import { NotFoundState } from "./NotFoundState";

type ErrorStateProps = { error: unknown; onRetry: () => void; isCompact?: boolean };

/** The cause of a failed read, with Retry, or with a way back when a retry cannot help. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const message = getErrorMessage(error);
  switch (getErrorStatus(error)) {
    case 404:
      return <NotFoundState isCompact={isCompact} />;
    case 403:
      return (
        <EmptyState
          icon={Lock}
          tone="warning"
          title={t("states.forbidden.title")}
          message={message}
          action={{ label: t("states.notFound.action"), onPress: goBack }}
          isCompact={isCompact}
        />
      );
    default:
      return (
        <EmptyState
          icon={CloudAlert}
          tone="error"
          title={t("states.error.title")}
          message={message}
          action={{ label: t("common.retry"), onPress: onRetry }}
          isCompact={isCompact}
        />
      );
  }
}
