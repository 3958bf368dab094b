import { type ApplicationStatus, zApplicationStatus } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useStatusChangeMutation } from "../../hooks/applications/applicantQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { OptionRow } from "../ui/OptionRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { STAGE_STYLES } from "./StageBadge";

type FinalStatus = Extract<ApplicationStatus, "rejected" | "hired">;

type ChangeStatusButtonProps = {
  jobId: string;
  applicationIds: string[];
  currentStatus?: ApplicationStatus;
  onChanged?: () => void;
};

/** Sets the status of one or many applications. A final decision is confirmed first. */
export function ChangeStatusButton({
  jobId,
  applicationIds,
  currentStatus,
  onChanged,
}: ChangeStatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const statusChange = useStatusChangeMutation(jobId, applicationIds);
  const [openSheet, setOpenSheet] = useState<"statuses" | FinalStatus>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const count = applicationIds.length;

  function changeStatus(status: ApplicationStatus): void {
    closeSheet();
    statusChange.mutate(status, { onSuccess: onChanged });
  }

  function chooseStatus(status: ApplicationStatus): void {
    if (status === currentStatus) closeSheet();
    else if (status === "rejected" || status === "hired") setOpenSheet(status);
    else changeStatus(status);
  }

  return (
    <>
      <Button
        label={t("applications.status.change")}
        isLoading={statusChange.isPending}
        isDisabled={!isOnline}
        onPress={() => setOpenSheet("statuses")}
      />
      <Sheet
        isOpen={openSheet === "statuses"}
        onClose={closeSheet}
        title={t("applications.status.change")}
      >
        <Text color="secondary">{t("applications.status.notice", { count })}</Text>
        <View role="radiogroup">
          {zApplicationStatus.options.map((status) => (
            <OptionRow
              key={status}
              {...STAGE_STYLES[status]}
              label={t(`applications.stages.${status}`)}
              isSelected={status === currentStatus}
              onPress={() => chooseStatus(status)}
            />
          ))}
        </View>
      </Sheet>
      {(openSheet === "rejected" || openSheet === "hired") && (
        <ConfirmSheet
          isOpen
          onClose={closeSheet}
          isDestructive={openSheet === "rejected"}
          title={t(`applications.status.${openSheet}.title`, { count })}
          message={t("applications.status.confirmMessage")}
          confirmLabel={t(`applications.status.${openSheet}.confirm`)}
          onConfirm={() => changeStatus(openSheet)}
        />
      )}
    </>
  );
}
