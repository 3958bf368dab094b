import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../states/EmptyState";

type FindPeopleStateProps = { icon: LucideIcon; title: string; message: string };

/** An empty list of people, whose next action is the Search tab. */
export function FindPeopleState(props: FindPeopleStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t("network.findPeople"),
        onPress: () => router.dismissTo("/search?tab=people"),
      }}
    />
  );
}
