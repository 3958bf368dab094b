import type { Project } from "@crewgrid/api-client";
import { router } from "expo-router";
import SquarePen from "lucide-react-native/icons/square-pen";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useJoinProjectMutation,
  useLeaveProjectMutation,
} from "../../hooks/projects/projectMutations";
import { useHaptics } from "../../hooks/useHaptics";
import { useIsOnline } from "../../hooks/useIsOnline";
import { showSuccessToast } from "../../utils/toast";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { OfflineNotice } from "../states/OfflineNotice";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

/** Join for a visitor. A member can post and leave, and the owner can post and edit. */
export function ProjectFooter({
  project: { id, role, status },
}: {
  project: Project;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { playSuccess } = useHaptics();
  const joinMutation = useJoinProjectMutation(id);
  const leaveMutation = useLeaveProjectMutation(id);
  const [isLeaving, setIsLeaving] = useState(false);
  const isCompleted = status === "completed";

  function showJoinSuccess(): void {
    playSuccess();
    showSuccessToast(t("projects.join.done"));
  }

  if (role === null && isCompleted) {
    return (
      <Text variant="caption" color="secondary" align="center">
        {t("projects.join.closed")}
      </Text>
    );
  }
  return (
    <>
      <OfflineNotice />
      {role === null ? (
        <Button
          label={t("projects.join.action")}
          isLoading={joinMutation.isPending}
          isDisabled={!isOnline}
          onPress={() => joinMutation.mutate(undefined, { onSuccess: showJoinSuccess })}
        />
      ) : (
        <Row gap="md">
          <Button
            variant="neutral"
            label={t(role === "owner" ? "common.edit" : "projects.leave.action")}
            isDisabled={!isOnline}
            onPress={() =>
              role === "owner" ? router.push(`/projects/${id}/edit`) : setIsLeaving(true)
            }
          />
          <Button
            fill
            icon={SquarePen}
            label={t("projects.detail.postUpdate")}
            isDisabled={!isOnline}
            onPress={() => router.push({ pathname: "/posts/new", params: { projectId: id } })}
          />
        </Row>
      )}
      <ConfirmWriteSheet
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
        title={t("projects.leave.title")}
        message={t(isCompleted ? "projects.leave.completedMessage" : "projects.leave.message")}
        confirmLabel={t("projects.leave.confirm")}
        mutation={leaveMutation}
        onSuccess={() => showSuccessToast(t("projects.leave.done"))}
      />
    </>
  );
}
