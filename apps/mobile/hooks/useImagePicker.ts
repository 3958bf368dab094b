import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createAttachment, type Attachment } from "../stores/attachments";
import { showErrorToast } from "../utils/toast";
import { usePlatform } from "./usePlatform";

type ImagePicker = {
  /** Resolves to an empty array if the user cancels, denies access or picks an unreadable file. */
  pickImages: (maxCount: number) => Promise<Attachment[]>;
  isPicking: boolean;
  isPermissionDenied: boolean;
  openSettings: () => void;
};

type ImagePickerOptions = {
  /** Encodes as PNG instead of JPEG, for logos. */
  shouldKeepTransparency?: boolean;
};

export function useImagePicker({
  shouldKeepTransparency = false,
}: ImagePickerOptions = {}): ImagePicker {
  const { t } = useTranslation();
  const { attachments, pickers } = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickAttachments(maxCount: number): Promise<Attachment[]> {
    const isGranted = await pickers.requestPhotoPermission();
    setIsPermissionDenied(!isGranted);
    const images = isGranted ? await pickers.pickImages({ maxCount, shouldKeepTransparency }) : [];
    return Promise.all(images.map((image) => createAttachment(attachments, image)));
  }

  function pickImages(maxCount: number): Promise<Attachment[]> {
    setIsPicking(true);
    return pickAttachments(maxCount)
      .catch(() => {
        showErrorToast(t("system.errors.unreadableImage"));
        return [];
      })
      .finally(() => setIsPicking(false));
  }

  return { pickImages, isPicking, isPermissionDenied, openSettings: () => void openSettings() };
}
