import type { JobFilter } from "@crewgrid/api-client";
import { router } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSavedSearchesQuery, useSaveSearchMutation } from "../../hooks/jobs/savedSearchQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { isSameFilter } from "../../utils/jobs/filters";
import { Button, type ButtonProps } from "../ui/Button";

type CreateAlertButtonProps = Pick<ButtonProps, "variant" | "size"> & { filter: JobFilter };

/** Saves the search with its alert. Once that is on, the button opens the member's alerts. */
export function CreateAlertButton({
  filter,
  ...buttonProps
}: CreateAlertButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: searches } = useSavedSearchesQuery();
  const saving = useSaveSearchMutation();
  const isAlertOn = searches?.items.some(
    (search) => search.alertsEnabled && isSameFilter(search.filter, filter),
  );
  return isAlertOn ? (
    <Button
      {...buttonProps}
      icon={BellRing}
      label={t("jobs.alerts.active")}
      onPress={() => router.push("/jobs/alerts")}
    />
  ) : (
    <Button
      {...buttonProps}
      icon={BellPlus}
      label={t("jobs.alerts.create")}
      isLoading={saving.isPending}
      isDisabled={!isOnline}
      onPress={() => saving.mutate(filter)}
    />
  );
}
