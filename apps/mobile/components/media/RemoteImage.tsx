import { Image } from "expo-image";
import ImageDown from "lucide-react-native/icons/image-down";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useMediaSource } from "../../hooks/useMediaSource";
import { usePreferences } from "../../hooks/usePreferences";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { Badge } from "../ui/Badge";
import { Touchable } from "../ui/Touchable";

export type UploadedImage = {
  url: string;
  blurhash?: string | null;
  width?: number | null;
  height?: number | null;
};

type RemoteImageProps = {
  image: UploadedImage;
  label: string;
  variant?: "thumbnail" | "full";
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
  const { isDataSaverEnabled } = usePreferences();
  // These hold URLs, not flags, so that a recycled list cell starts afresh for its next image.
  const [requestedUrl, setRequestedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = failedUrl === image.url;
  const isWaitingForPress = hasFailed || (isDataSaverEnabled && requestedUrl !== image.url);

  function loadImage(): void {
    setFailedUrl(undefined);
    setRequestedUrl(image.url);
  }

  const picture = (
    <Image
      source={isWaitingForPress ? null : source}
      placeholder={image.blurhash ? { blurhash: image.blurhash } : null}
      placeholderContentFit="cover"
      recyclingKey={image.url}
      accessibilityLabel=""
      onError={() => setFailedUrl(image.url)}
      style={StyleSheet.absoluteFill}
    />
  );

  if (isWaitingForPress) {
    const prompt = t(hasFailed ? "common.images.tapToRetry" : "common.images.tapToLoad");
    return (
      <Touchable
        aria-label={t("common.labelWithValue", { label, value: prompt })}
        onPress={loadImage}
        onLongPress={onLongPress}
        style={[styles.frame, style]}
      >
        {picture}
        <Badge label={prompt} icon={hasFailed ? RotateCw : ImageDown} />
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
      {picture}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {picture}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.field,
  },
}));
