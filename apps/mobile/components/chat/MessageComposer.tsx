import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";

import { MAX_MESSAGE_LENGTH, useMessageComposer } from "../../hooks/chat/useMessageComposer";
import { useImagePicker } from "../../hooks/useImagePicker";
import { spacing } from "../../theme/tokens";
import { MessageBar } from "../forms/MessageBar";
import { PhotoPermissionBanner } from "../forms/PhotoPermissionBanner";
import { IconButton } from "../ui/IconButton";
import { AttachedPhoto } from "./AttachedPhoto";

export function MessageComposer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const composer = useMessageComposer(conversationId);
  const picker = useImagePicker();

  async function pickPhoto(): Promise<void> {
    const [photo] = await picker.pickImages(1);
    if (photo) composer.setPhoto(photo);
  }

  /** In a browser, Enter sends and Shift+Enter starts a new line. */
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (Platform.OS !== "web" || key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    composer.submit();
  }

  return (
    <>
      {picker.isPermissionDenied && <PhotoPermissionBanner onOpenSettings={picker.openSettings} />}
      {composer.photo && <AttachedPhoto composer={composer} />}
      <MessageBar
        label={t("chat.composer.label")}
        sendLabel={t("chat.composer.send")}
        text={composer.text}
        onChangeText={composer.setText}
        onKeyPress={submitOnEnter}
        maxLength={MAX_MESSAGE_LENGTH}
        errorMessage={composer.isTooLong ? t("chat.composer.tooLong") : undefined}
        canSubmit={composer.canSubmit}
        isSubmitting={composer.isUploading}
        onSubmit={composer.submit}
        leading={
          <IconButton
            icon={ImageIcon}
            iconSize={24}
            color="secondary"
            label={t("chat.composer.addPhoto")}
            isLoading={picker.isPicking}
            isDisabled={composer.isUploading}
            onPress={() => void pickPhoto()}
            style={styles.photoButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoButton: { marginLeft: -10, marginRight: -spacing.sm },
});
