import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { useMediaSource } from "../../hooks/useMediaSource";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { darkTheme, spacing } from "../../theme/tokens";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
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

type ImageViewerProps = { images: UploadedImage[]; initialIndex?: number; onClose: () => void };

/** Full-screen images with pinch, double-tap and swipe. Mount it to open it. */
export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = images.length;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("common.images.viewer")}
      onRequestClose={onClose}
    >
      <ThemeProvider appearance="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView style={styles.backdrop}>
          <Gallery
            ref={galleryRef}
            data={images}
            initialIndex={initialIndex}
            keyExtractor={(image) => image.url}
            renderItem={(image, index) => (
              <FullImage
                image={image}
                label={t("common.images.photo", { position: index + 1, total })}
              />
            )}
            onIndexChange={setCurrentIndex}
            onSwipe={(direction) => direction === "down" && onClose()}
          />
          <Row
            justify="space-between"
            style={[styles.toolbar, { paddingTop: insets.top + spacing.xs }]}
          >
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
            {total > 1 && (
              <Row>
                <IconButton
                  icon={ChevronLeft}
                  label={t("common.images.previous")}
                  isDisabled={currentIndex === 0}
                  onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
                />
                <Text variant="label">
                  {t("common.images.position", { position: currentIndex + 1, total })}
                </Text>
                <IconButton
                  icon={ChevronRight}
                  label={t("common.images.next")}
                  isDisabled={currentIndex === total - 1}
                  onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
                />
              </Row>
            )}
          </Row>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: darkTheme.colors.imageBackdrop },
  toolbar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.xs,
    backgroundColor: darkTheme.colors.scrim,
  },
});
