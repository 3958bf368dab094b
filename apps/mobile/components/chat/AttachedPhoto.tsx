import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MessageComposerState } from "../../hooks/chat/useMessageComposer";
import { useAttachmentUri } from "../../hooks/useAttachmentUri";
import { radius } from "../../theme/tokens";
import { UploadProgress } from "../forms/UploadProgress";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

/** The photo of a message's draft, with the state of its upload. */
export function AttachedPhoto({ composer }: { composer: MessageComposerState }): ReactElement {
  const { t } = useTranslation();
  const { photo, setPhoto, upload, isUploading, hasUploadFailed } = composer;
  const photoUri = useAttachmentUri(photo);
  return (
    <Row gap="md">
      <Image source={photoUri} accessibilityLabel="" style={styles.photo} />
      <Column fill>
        {isUploading ? (
          <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
        ) : (
          <Text variant="label" color={hasUploadFailed ? "error" : "secondary"}>
            {t(hasUploadFailed ? "chat.composer.photoFailed" : "chat.composer.photoAttached")}
          </Text>
        )}
      </Column>
      {!isUploading && (
        <IconButton
          icon={X}
          color="secondary"
          label={t("chat.composer.removePhoto")}
          onPress={() => setPhoto(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: radius.md } });
