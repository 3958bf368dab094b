import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

import type { FileService, LocalImage, PickerService } from "../PlatformServices";

const MAX_IMAGE_WIDTH = 1_600;
const JPEG_QUALITY = 0.8;

export function createPickerService({ readBytes }: FileService): PickerService {
  async function getByteSize(uri: string): Promise<number> {
    return (await readBytes(uri)).byteLength;
  }

  // Every image is re-encoded, because iOS returns HEIC, which the server does not accept.
  async function encodeImage(sourceUri: string, format: SaveFormat): Promise<LocalImage> {
    const context = ImageManipulator.manipulate(sourceUri);
    const originalImage = await context.renderAsync();
    if (originalImage.width > MAX_IMAGE_WIDTH) {
      context.resize({ width: MAX_IMAGE_WIDTH });
    }
    const image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    // A decoded camera photo holds up to 200 MB of native memory until it is released.
    [context, originalImage, image].forEach((nativeObject) => nativeObject.release());
    const byteSize = await getByteSize(uri);
    return { uri, name: `photo.${format}`, type: `image/${format}`, byteSize, width, height };
  }

  return {
    requestPhotoPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,

    async pickImages({ maxCount, shouldKeepTransparency }) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      const images: LocalImage[] = [];
      // A browser ignores `selectionLimit`. Images are decoded one at a time to limit memory use.
      for (const { uri, mimeType } of assets?.slice(0, maxCount) ?? []) {
        const needsAlphaChannel = shouldKeepTransparency && mimeType !== "image/jpeg";
        images.push(await encodeImage(uri, needsAlphaChannel ? SaveFormat.PNG : SaveFormat.JPEG));
      }
      return images;
    },

    async pickDocuments({ mimeTypes, isMultiple = false }) {
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple: isMultiple,
        base64: false,
        // Expo Go on Android puts the copy outside the directories that expo-file-system may read.
        // The original `content://` URI is readable in every build.
        copyToCacheDirectory: Platform.OS !== "android",
      });
      return Promise.all(
        (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
          uri,
          name,
          type: mimeType || "application/octet-stream",
          byteSize: size ?? (await getByteSize(uri)),
        })),
      );
    },
  };
}
