import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";

import { MAX_MESSAGE_LENGTH, useMessageComposer } from "../../hooks/chat/useMessageComposer";
import { useAttachmentUri } from "../../hooks/useAttachmentUri";
import { useImagePicker } from "../../hooks/useImagePicker";
import { radius, spacing } from "../../theme/tokens";
import { MessageBar } from "../forms/MessageBar";
import { PhotoPermissionBanner } from "../forms/PhotoPermissionBanner";
import { UploadProgress } from "../forms/UploadProgress";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function MessageComposer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const composer = useMessageComposer(conversationId);
  const picker = useImagePicker();
  const photoUri = useAttachmentUri(composer.photo);
  const { upload, isUploading } = composer;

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
      {composer.photo && (
        <Row gap="md">
          <Image source={photoUri} accessibilityLabel="" style={styles.photo} />
          <Column fill>
            {isUploading ? (
              <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
            ) : (
              <Text variant="label" color="secondary">
                {t("chat.composer.photoAttached")}
              </Text>
            )}
          </Column>
          {!isUploading && (
            <IconButton
              icon={X}
              color="secondary"
              label={t("chat.composer.removePhoto")}
              onPress={() => composer.setPhoto(null)}
            />
          )}
        </Row>
      )}
      <MessageBar
        label={t("chat.composer.label")}
        sendLabel={t("chat.composer.send")}
        text={composer.text}
        onChangeText={composer.setText}
        onKeyPress={submitOnEnter}
        maxLength={MAX_MESSAGE_LENGTH}
        errorMessage={composer.isTooLong ? t("chat.composer.tooLong") : undefined}
        canSubmit={composer.canSubmit}
        isSubmitting={isUploading}
        onSubmit={composer.submit}
        leading={
          <IconButton
            icon={ImageIcon}
            iconSize={24}
            color="secondary"
            label={t("chat.composer.addPhoto")}
            isLoading={picker.isPicking}
            isDisabled={isUploading}
            onPress={() => void pickPhoto()}
            style={styles.photoButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radius.md },
  photoButton: { marginLeft: -10, marginRight: -spacing.sm },
});
