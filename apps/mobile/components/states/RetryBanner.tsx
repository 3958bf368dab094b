import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";

type RetryBannerProps = { failure: "refreshFailed" | "nextPageFailed"; onRetry: () => unknown };

/** A failed read beside data that is still shown. */
export function RetryBanner({ failure, onRetry }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={t(`states.error.${failure}`)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
