import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReportTarget } from "../../hooks/moderation/useReportForm";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import { ActionMenu, type MenuAction } from "../ui/ActionMenu";
import { ConfirmSheet } from "../ui/ConfirmSheet";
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
  /** The confirmation stays open until the deletion unmounts the content. */
  deletion: { mutate: () => void; isPending: boolean };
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
  const isOnline = useIsOnline();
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
      <ConfirmSheet
        isOpen={openSheet === "delete"}
        onClose={closeSheet}
        title={labels.deleteTitle}
        message={labels.deleteMessage}
        confirmLabel={t("common.delete")}
        isLoading={deletion.isPending}
        isDisabled={!isOnline}
        onConfirm={deletion.mutate}
      >
        <OfflineNotice />
      </ConfirmSheet>
      <ReportSheet isOpen={openSheet === "report"} onClose={closeSheet} {...target} />
    </>
  );
}
