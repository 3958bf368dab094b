import { Image } from "expo-image";
import ImageDown from "lucide-react-native/icons/image-down";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useImageRequest } from "../../hooks/media/useImageRequest";
import { type MediaSize, useMediaSource } from "../../hooks/useMediaSource";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import type { ImageSize } from "./calculateAspectRatio";

export type UploadedImage = ImageSize & { url: string; blurhash?: string | null };

type RemoteImageProps = {
  image: UploadedImage;
  label: string;
  variant?: MediaSize;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Must reserve the image's space, with a height or an aspect ratio. */
  style: StyleProp<ViewStyle>;
};

/** An uploaded image over its blurhash. With the data saver on, it loads on the first press. */
export function RemoteImage({
  image,
  label,
  variant = "thumbnail",
  onPress,
  onLongPress,
  style,
}: RemoteImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useMediaSource(image.url, variant);
  const { status, requestImage, reportFailure } = useImageRequest(image.url);

  const imageElement = (
    <Image
      source={status === "requested" ? source : null}
      placeholder={image.blurhash ? { blurhash: image.blurhash } : null}
      placeholderContentFit="cover"
      recyclingKey={image.url}
      accessibilityLabel=""
      onError={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );

  if (status !== "requested") {
    const hasFailed = status === "failed";
    const prompt = t(hasFailed ? "common.images.tapToRetry" : "common.images.tapToLoad");
    return (
      <Touchable
        aria-label={t("common.labelWithValue", { label, value: prompt })}
        onPress={requestImage}
        onLongPress={onLongPress}
        style={[styles.frame, style]}
      >
        {imageElement}
        <View style={styles.prompt}>
          <Icon icon={hasFailed ? RotateCw : ImageDown} color="onPrimary" />
          <Text variant="small" weight="medium" color="onPrimary" align="center">
            {prompt}
          </Text>
        </View>
      </Touchable>
    );
  }
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.frame, style]}
    >
      {imageElement}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {imageElement}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.field,
  },
  prompt: {
    maxWidth: "96%",
    alignItems: "center",
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
}));
