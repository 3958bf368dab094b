import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadItem } from "../../chat/threadItems";
import { showSuccessToast } from "../../utils/toast";
import { ImageViewer } from "../media/ImageViewer";
import { ReportSheet } from "../moderation/ReportSheet";
import { ActionSheet, type MenuAction } from "../ui/ActionSheet";

export type Overlay = { name: "actions" | "report" | "image"; item: ThreadItem };

type MessageOverlaysProps = {
  overlay: Overlay | null;
  onChange: (overlay: Overlay | null) => void;
};

/** The menu, report sheet or image viewer of one message. */
export function MessageOverlays({ overlay, onChange }: MessageOverlaysProps): ReactElement {
  const { t } = useTranslation();
  const closeOverlay = (): void => onChange(null);

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
    showSuccessToast(t("chat.message.copied"));
  }

  function listActions(item: ThreadItem): (MenuAction | false)[] {
    return [
      item.text !== "" && {
        label: t("chat.message.copy"),
        icon: Copy,
        onPress: () => void copyText(item.text),
      },
      item.status === "received" && {
        label: t("chat.message.report"),
        icon: Flag,
        onPress: () => onChange({ name: "report", item }),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        title={t("chat.message.options")}
        isOpen={overlay?.name === "actions"}
        onClose={closeOverlay}
        actions={overlay ? listActions(overlay.item) : []}
      />
      {overlay?.name === "report" && overlay.item.messageId ? (
        <ReportSheet
          isOpen
          onClose={closeOverlay}
          targetType="message"
          targetId={overlay.item.messageId}
        />
      ) : null}
      {overlay?.name === "image" && overlay.item.photo ? (
        <ImageViewer images={[overlay.item.photo]} onClose={closeOverlay} />
      ) : null}
    </>
  );
}
