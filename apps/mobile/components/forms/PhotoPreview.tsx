import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAttachmentUri } from "../../hooks/useAttachmentUri";
import { useMediaSource } from "../../hooks/useMediaSource";
import type { Photo } from "../../utils/validation";

/** Fills its parent with a form's photo, whether it is already uploaded or only picked. */
export function PhotoPreview({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const isUploaded = typeof photo === "string";
  const uploadedSource = useMediaSource(isUploaded ? photo : null, "thumbnail");
  const attachmentUri = useAttachmentUri(isUploaded ? null : photo);
  return (
    <Image
      source={uploadedSource ?? attachmentUri}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
