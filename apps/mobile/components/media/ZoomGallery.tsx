import { Image } from "expo-image";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { useMediaSource } from "../../hooks/useMediaSource";
import type { UploadedImage } from "./RemoteImage";

function FullImage({ image, label }: { image: UploadedImage; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const source = useMediaSource(image.url, "full");
  const thumbnailSource = useMediaSource(image.url, "thumbnail");
  const aspectRatio = image.width && image.height ? image.width / image.height : width / height;
  return (
    <Image
      source={source}
      placeholder={thumbnailSource}
      contentFit="contain"
      placeholderContentFit="contain"
      draggable={false}
      accessibilityLabel={label}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
}

export type ZoomGalleryProps = {
  galleryRef: Ref<GalleryRefType>;
  images: UploadedImage[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
};

export function ZoomGallery({
  galleryRef,
  images,
  initialIndex,
  onIndexChange,
  onSwipeDown,
}: ZoomGalleryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GestureHandlerRootView>
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={initialIndex}
        keyExtractor={(image) => image.url}
        renderItem={(image, index) => (
          <FullImage
            image={image}
            label={t("common.images.photo", { position: index + 1, total: images.length })}
          />
        )}
        onIndexChange={onIndexChange}
        onSwipe={(direction) => direction === "down" && onSwipeDown()}
      />
    </GestureHandlerRootView>
  );
}
