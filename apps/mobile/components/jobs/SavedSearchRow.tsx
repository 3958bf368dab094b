import type { SavedSearch } from "@crewgrid/api-client";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useAlertToggleMutation,
  useDeleteSavedSearchMutation,
} from "../../hooks/jobs/savedSearchQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { spacing } from "../../theme/tokens";
import { listFilterLabels } from "../../utils/jobs/filters";
import { joinDetails } from "../../utils/text";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Stack";
import { Toggle } from "../ui/SwitchRow";

export function SavedSearchRow({ search }: { search: SavedSearch }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: setAlertsEnabled } = useAlertToggleMutation(search.id);
  const deletion = useDeleteSavedSearchMutation(search.id);
  const [name = t("jobs.alerts.allJobs"), ...details] = listFilterLabels(search.filter);
  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails(!search.alertsEnabled && t("jobs.alerts.paused"), ...details)}
        numberOfLines={2}
        onPress={() => router.push(`/jobs/alerts/${search.id}`)}
        action={
          <Row gap="xs" style={{ marginRight: -spacing.sm }}>
            <Toggle
              label={t("jobs.alerts.toggle", { name })}
              value={search.alertsEnabled}
              onChange={setAlertsEnabled}
              isDisabled={!isOnline}
            />
            <IconButton
              icon={Trash}
              iconSize={20}
              color="secondary"
              label={t("jobs.alerts.delete", { name })}
              onPress={() => setIsConfirming(true)}
            />
          </Row>
        }
      />
      <ConfirmWriteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("jobs.alerts.deleteTitle")}
        message={t("jobs.alerts.deleteMessage", { name })}
        confirmLabel={t("common.delete")}
        mutation={deletion}
      />
    </>
  );
}
