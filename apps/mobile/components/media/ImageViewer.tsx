import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { GalleryRefType } from "react-native-zoom-toolkit";

import { usePlatform } from "../../hooks/usePlatform";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { darkTheme, spacing } from "../../theme/tokens";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import type { UploadedImage } from "./RemoteImage";

type ImageViewerProps = { images: UploadedImage[]; initialIndex?: number; onClose: () => void };

/** Full-screen images with pinch, double-tap and swipe. Mount it to open it. */
export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { ZoomGallery } = usePlatform();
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
        <View style={styles.backdrop}>
          <ZoomGallery
            galleryRef={galleryRef}
            images={images}
            initialIndex={initialIndex}
            onIndexChange={setCurrentIndex}
            onSwipeDown={onClose}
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
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: darkTheme.colors.imageBackdrop,
    // A browser treats a swipe that starts on a selection as drag and drop, and cancels it.
    userSelect: "none",
  },
  toolbar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.xs,
    backgroundColor: darkTheme.colors.scrim,
  },
});
