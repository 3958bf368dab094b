import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../states/EmptyState";

type ModerationEmptyStateProps = Omit<ComponentProps<typeof EmptyState>, "action">;

/** Links to the other queues, because a notification opens one without the Moderation screen. */
export function ModerationEmptyState(props: ModerationEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t("moderation.overview.open"),
        onPress: () => router.dismissTo("/moderation"),
      }}
    />
  );
}
