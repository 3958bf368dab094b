import type { UseMutationResult } from "@tanstack/react-query";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReportTarget } from "../../hooks/moderation/useReportForm";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { ActionMenu } from "../ui/ActionMenu";
import { type MenuAction } from "../ui/ActionSheet";
import { ReportSheet } from "./ReportSheet";

type ContentMenuProps = ReportTarget & {
  authorId: string | null;
  labels: {
    menu: string;
    edit: string;
    delete: string;
    deleteTitle: string;
    deleteMessage: string;
  };
  onEdit: () => void;
  deletion: UseMutationResult<unknown, Error, void>;
  /** Shown first, to everyone. */
  extraActions?: (MenuAction | false)[];
};

/** Edit and Delete for the author, Report for everyone else. In a list, key it by `targetId`. */
export function ContentMenu({
  authorId,
  labels,
  onEdit,
  deletion,
  extraActions = [],
  ...target
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const isAuthor = useCurrentUser().id === authorId;
  const [openSheet, setOpenSheet] = useState<"delete" | "report">();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ActionMenu
        title={labels.menu}
        color="secondary"
        actions={[
          ...extraActions,
          isAuthor && { label: labels.edit, icon: Pencil, onPress: onEdit },
          isAuthor && {
            label: labels.delete,
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet("delete"),
          },
          !isAuthor && {
            label: t(`reports.titles.${target.targetType}`),
            icon: Flag,
            onPress: () => setOpenSheet("report"),
          },
        ]}
      />
      <ConfirmWriteSheet
        isOpen={openSheet === "delete"}
        onClose={closeSheet}
        title={labels.deleteTitle}
        message={labels.deleteMessage}
        confirmLabel={t("common.delete")}
        mutation={deletion}
      />
      <ReportSheet isOpen={openSheet === "report"} onClose={closeSheet} {...target} />
    </>
  );
}
